import type { BrowserContext } from "@playwright/test";

import { storeSession } from "../../support/browser-app";
import { busyAccount } from "../../support/busy-account";
import type { TestServer } from "../../support/server";

export const LONG_WORD = "W".repeat(100);

const SIZES = { pages: 2, links: 2, contacts: 2, orders: 1, members: 1, visitsADay: 5 };

/** Signs in to an account with something on every screen, all of it in very long words. */
export async function signInWordy(server: TestServer, context: BrowserContext) {
  const { account, pageId, linkId } = await busyAccount(server, LONG_WORD, SIZES);
  const { api } = account;
  const params = { id: pageId, blockId: linkId };
  const showUntil = `${new Date().getFullYear() + 1}-06-01T12:00:00Z`;
  await api.saveWebhook({ params, body: { url: `${server.url}/${LONG_WORD}`, active: false } });
  await api.changeBlock({ params, body: { showUntil } });
  await api.moveBlocks({ params, body: { places: { [linkId]: "Zz" } } });
  await storeSession(context, account);
  return { api, pageId, linkId };
}
