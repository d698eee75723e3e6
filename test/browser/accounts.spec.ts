import { MINUTE_MS } from "@fingerpost/rules/time";
import type { Locator, Page } from "@playwright/test";

import { newAddress, otherThan } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, enterCode, field, submitLogin } from "./support/sign-in";

const noPagesYet = (page: Page): Locator => page.getByText("Create your first page");
const twoStep = (page: Page): Locator => page.getByRole("switch", { name: "Two-step sign-in" });

test("a newcomer signs up with a mailed code, and stays signed in", async ({
  page,
  open,
  server,
}) => {
  const email = newAddress();
  await open("/");
  await expect(button(page, "Start for free")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Start for free").click();

  await submitLogin(page, { email: "name@example", password: "short" });
  await expect(page.getByText("Enter an e-mail address like")).toBeVisible();
  await expect(page.getByText("A password needs at least 8 characters")).toBeVisible();
  await expectAccessible(page);

  await submitLogin(page, { email: email.toUpperCase(), password: "a long password" });
  await expect(page.getByText(`we sent to ${email}`)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await enterCode(page, server, email);
  await expect(noPagesYet(page)).toBeVisible();
  await page.reload();
  await expect(noPagesYet(page)).toBeVisible();
});

test("with two-step on, signing in asks for a code and refuses a wrong or expired one", async ({
  page,
  open,
  owner,
  server,
}) => {
  await open("/account");
  await twoStep(page).click();
  await expect(twoStep(page)).toBeChecked();
  await expectAccessible(page);
  await button(page, "Sign out").click();
  await expect.poll(() => owner.api.getAccount().catch(({ code }) => code)).toBe("signed_out");

  await button(page, "Sign in").click();
  await submitLogin(page, owner);
  await expect(field(page, "Code")).toBeVisible();
  const code = await server.standIns.mail.lastCode(owner.email);
  await field(page, "Code").fill(otherThan(code));
  await expect(page.getByText("Wrong code. 4 tries left.")).toBeVisible();

  server.clock.advance(11 * MINUTE_MS);
  await field(page, "Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText("That code has expired")).toBeVisible();
  await button(page, "Send a new code").click();
  await expect(field(page, "Code")).toHaveValue("");
  await enterCode(page, server, owner.email);
  await expect(noPagesYet(page)).toBeVisible();
});

test("Sign in says why it failed, and keeps what was typed", async ({ page, open, context }) => {
  const email = newAddress();
  await open("/sign-in");
  await submitLogin(page, { email, password: "a wrong password" });
  await expect(page.getByText("Wrong e-mail or password")).toBeVisible();
  await expectAccessible(page);

  await page.route("**/auth/sign-in", (route) => route.abort("internetdisconnected"));
  await button(page, "Sign in").click();
  await expect(page.getByText("Can't reach Fingerpost")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("Connect to sign in")).toBeVisible();
  await expect(field(page, "E-mail address")).toHaveValue(email);
});

test("a forgotten password is replaced with a mailed code", async ({ page, open, server }) => {
  const login = { email: (await server.signUp()).email, password: "a new password" };
  await open("/sign-in");
  await field(page, "E-mail address").fill(login.email);
  await button(page, "Forgot password?").click();
  await field(page, "New password").fill(login.password);
  await button(page, "Send code").click();
  await enterCode(page, server, login.email);
  await expect(noPagesYet(page)).toBeVisible();
  expect(await server.api.signIn({ body: login })).toHaveProperty("token");
});

test("codes can go by text, and a late change of password asks for one", async ({
  page,
  open,
  owner,
  server,
}) => {
  const phone = "+447700900123";
  await owner.api.changeAccount({ body: { twoStepEnabled: true } });
  await open("/account");
  await page.getByRole("button", { name: "Send codes" }).click();
  await field(page, "Phone number").fill("+44 7700 900 123");
  await button(page, "Send code").click();
  await enterCode(page, server, phone);
  await expect(page.getByText(`By text to ${phone}`)).toBeVisible();

  server.clock.advance(11 * MINUTE_MS);
  await button(page, "Change password").click();
  await field(page, "Password").fill(owner.password);
  await button(page, "Sign in").click();
  await enterCode(page, server, phone);
  await field(page, "New password").fill("a new password");
  await button(page, "Save password").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  const login = { email: owner.email, password: "a new password" };
  expect(await server.api.signIn({ body: login })).toMatchObject({ sentTo: "••• 123" });
});

test("deleting the account asks first, and for a fresh sign-in", async ({
  page,
  open,
  owner: { email, password },
  server,
}) => {
  server.clock.advance(11 * MINUTE_MS);
  await open("/account");
  await button(page, "Delete account").click();
  const question = page.getByRole("dialog", { name: "Delete your account?" });
  await expect(question).toContainText("cancel that in the App Store or Google Play");
  await button(question, "Delete account").click();

  await field(page, "Password").fill(password);
  await expectAccessible(page);
  await button(page, "Sign in").click();
  await expect(button(page, "Start for free")).toBeVisible();
  await expect(server.api.signIn({ body: { email, password } })).rejects.toThrow("Wrong e-mail");
});
