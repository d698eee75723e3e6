import path from "node:path";

import type { User } from "@fingerpost/contract/routes/accounts";
import type { BrowserContext } from "@playwright/test";

/** The exported app, from the production entry and from the one that hands in stand-ins. */
export const APP_BUILDS = {
  production: path.join(import.meta.dirname, "../../apps/mobile/dist/web"),
  dev: path.join(import.meta.dirname, "../../dev/dist/web"),
};

export const PHONE = { viewport: { width: 390, height: 844 } };
export const TOUCH_PHONE = { ...PHONE, hasTouch: true, isMobile: true };
export const WIDE = { viewport: { width: 1280, height: 800 } };

/** Leaves the account's session in the browser once, so that signing out still works. */
export async function storeSession(
  context: BrowserContext,
  account: { token: string; user: User },
) {
  await context.addInitScript(
    ({ token, user }) => {
      const mark = `test.session.${user.id}`;
      if (window !== top || location.protocol !== "http:" || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, "stored");
      localStorage.setItem(`fingerpost.session.token.${user.id}`, token);
      localStorage.setItem("fingerpost.session", JSON.stringify(user));
    },
    { token: account.token, user: account.user },
  );
}
