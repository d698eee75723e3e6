import { HOUR_MS } from "@fingerpost/rules/time";
import { submitForm } from "@fingerpost/server/contacts/submit";

import type { Sample } from "./sample";

const email = { key: "email", label: "E-mail", kind: "email", required: true } as const;
const name = { key: "name", label: "Name", kind: "text", required: false } as const;

const FORMS = [
  {
    config: {
      title: "Join the kiln list",
      thanks: "You're on the list. We write when the kiln opens.",
      fields: [email, name],
    },
    responses: [
      { email: "meera@example.com", name: "Meera" },
      { email: "tom@example.org", name: "Tom" },
      { email: "slowcoffee@example.com" },
      { email: "anaya@example.net", name: "अनाया" },
      { email: "zoe@example.com", name: "Zoë" },
      { email: "kabir@example.org", name: "Kabir" },
    ],
  },
  {
    config: {
      title: "Ask about a commission",
      fields: [
        { ...name, required: true },
        email,
        { key: "phone", label: "Phone", kind: "phone" as const },
        {
          key: "piece",
          label: "What would you like?",
          kind: "choice" as const,
          required: true,
          options: ["Mugs", "Dinner set", "Vase", "Something else"],
        },
        { key: "details", label: "Tell us more", kind: "text" as const },
      ],
    },
    responses: [
      {
        name: "Farah",
        email: "farah@example.com",
        phone: "+91 98765 43210",
        piece: "Mugs",
        details: "40 mugs for our café, in the speckled white.\nCould they be ready by June?",
      },
      { name: "Dev", email: "dev@example.net", piece: "Dinner set", details: "A wedding gift." },
    ],
  },
];

export async function seedContacts({ server, owner, pageId }: Sample): Promise<void> {
  const nowMs = server.context.now().getTime();
  for (const [formIndex, { config, responses }] of FORMS.entries()) {
    const { id: blockId } = await owner.api.addBlock({
      params: { id: pageId },
      body: { type: "form", config },
    });
    for (const [index, values] of responses.entries()) {
      const hoursAgo = 0.4 + 2.7 * formIndex + 19.3 * index ** 1.5;
      const now = (): Date => new Date(nowMs - hoursAgo * HOUR_MS);
      await submitForm({ ...server.context, now }, { pageId, blockId, values });
    }
  }
}
