import { madeUpVisit } from "@fingerpost/dev/seed/visits";
import { DAY_MS } from "@fingerpost/rules/time";
import { freshPage } from "@fingerpost/server/visits/counted-pages";
import { storeEvents } from "@fingerpost/server/visits/store-events";

import { copyContact, form } from "./forms";
import { makePage, type TestServer, uniqueName } from "./server";
import { booking, openShop, product } from "./shop";

export type Sizes = Record<
  "pages" | "links" | "contacts" | "orders" | "members" | "visitsADay",
  number
>;

const VISITED_DAYS = 30;

const times = (length: number) => Array.from({ length }, (_, index) => index + 1);

/** An account with something on every screen. All that people typed into it starts with `word`. */
export async function busyAccount(server: TestServer, word: string, sizes: Sizes) {
  const address = () => `${word.slice(0, 40)}-${uniqueName()}@example.com`.toLowerCase();
  const account = await server.signUp({ plan: "premium", email: address() });
  const { api } = account;
  const shop = await openShop(server, {
    seller: account,
    title: `${word} studio`,
    blocks: [
      { ...product, config: { ...product.config, name: `${word} book` } },
      booking({ title: `${word} class` }),
      form(`${word} list`),
      ...times(sizes.links).map((number) => `${word} link ${number}`),
    ],
  });
  const { page, params } = shop;
  const [, classId, formId, linkId] = page.blocks.map(({ id }) => id);

  const values = { name: word, email: address(), note: word };
  const contact = await api.submitForm({ body: { pageId: page.id, blockId: formId!, values } });
  await copyContact(server, contact.id, sizes.contacts - 1);
  await shop.book({ blockId: classId, name: word, email: address() });
  for (const _ of times(sizes.orders)) {
    const { payUrl } = await shop.order({ email: address() });
    await server.standIns.selling.capture(payUrl);
    await server.standIns.selling.sendWebhook(payUrl, "payment_link.paid");
  }
  for (const _ of times(sizes.members)) {
    await api.inviteMember({ params, body: { email: address(), role: "editor" } });
  }
  for (const number of times(sizes.pages - 1)) await makePage(api, { title: `${word} ${number}` });

  const counted = await freshPage(server.context, page.id);
  for (const day of times(VISITED_DAYS)) {
    const visits = times(sizes.visitsADay).flatMap(() => madeUpVisit(counted, page.blocks));
    await storeEvents(server.context, visits, new Date(Date.now() - (VISITED_DAYS - day) * DAY_MS));
  }
  return { account, pageId: page.id, linkId: linkId! };
}
