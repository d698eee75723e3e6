import type { Login } from "@fingerpost/rules/accounts";
import type { Locator, Page } from "@playwright/test";

import type { TestServer } from "../../support/server";

export const button = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true });

/** Screens lower in the stack keep their fields, hidden. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function submitLogin(page: Page, { email, password }: Login) {
  await field(page, "E-mail address").fill(email);
  await field(page, "Password").fill(password);
  await field(page, "Password").press("Enter");
}

export async function enterCode(page: Page, server: TestServer, sentTo: string) {
  await field(page, "Code").waitFor();
  await field(page, "Code").fill(await server.standIns.mail.lastCode(sentTo));
}
