import { randomUUID } from "node:crypto";

import {
  BLOCK_TYPES,
  type BlockContent,
  BLOCKS,
  type BlockType,
  shownContent,
} from "@fingerpost/rules/block-types";
import { DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import type * as z from "zod";

type Configs = { [Type in BlockType]: z.input<(typeof BLOCKS)[Type]["schema"]> };

export const SOME_PICTURE = "/media/00000000-0000-4000-8000-000000000000-1200x800.webp";

/** One block of each type. A new type fails every test that uses this until it has a config here. */
export function everyBlock(imageUrl = SOME_PICTURE) {
  const nextYear = new Date().getFullYear() + 1;
  const price = { amountMinor: 19_900, currency: "INR" } as const;
  const configs: Configs = {
    link: { title: "Spring glaze collection", url: "https://example.com/spring", imageUrl },
    heading: { title: "From the studio" },
    text: { body: "Thrown by hand and fired twice.\nOpen on Saturdays." },
    photo: {
      imageUrl,
      alt: "A green bowl",
      caption: "Out of the kiln",
      url: "https://example.com/kiln",
    },
    socials: {
      profiles: [
        { network: "instagram", handle: "kiln" },
        { network: "youtube", handle: "kiln" },
        { network: "email", handle: "kiln@example.com" },
      ],
    },
    form: {
      title: "Join the kiln list",
      fields: [
        { key: "name", label: "Name", kind: "text", required: false, options: [] },
        { key: "email", label: "E-mail", kind: "email", required: true, options: [] },
        {
          key: "level",
          label: "Level",
          kind: "choice",
          required: true,
          options: ["New", "Practised"],
        },
      ],
    },
    product: { name: "Glaze recipe book", imageUrl, ...price },
    paidLink: { name: "Wheel class video", url: "https://example.com/private-video", ...price },
    tip: { title: "Buy us some clay", currency: "INR", amountsMinor: [5000, 10_000, 25_000] },
    booking: {
      title: "Book a wheel class",
      durationMinutes: 60,
      slots: [`${nextYear}-03-08T12:30:00Z`, `${nextYear}-03-09T12:30:00Z`],
    },
  };
  return BLOCK_TYPES.map(
    (type) => ({ type, config: BLOCKS[type].schema.parse(configs[type]) }) as BlockContent,
  );
}

/** The renderer's input, without a server. */
export function pageShowing(
  blocks: BlockContent[],
  fields: Partial<VisiblePage> = {},
): VisiblePage {
  return {
    ...DEFAULT_DESIGN,
    id: randomUUID(),
    slug: "kiln",
    title: "Kiln & Co.",
    bio: "Small-batch stoneware and weekend wheel classes in Pune.",
    avatarUrl: null,
    timeZone: "Asia/Kolkata",
    blocks: blocks.map((block) => ({ id: randomUUID(), ...shownContent(block) })),
    ...fields,
  };
}
