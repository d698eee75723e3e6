import { makePage } from "../support/server";
import { newAddress } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, enterCode, field, submitLogin } from "./support/sign-in";

test("an invited editor edits blocks, and finds no Team, Plan or Payments", async ({
  page,
  open,
  owner,
  server,
  newDevice,
}) => {
  const { id } = await makePage(owner.api, { blocks: ["Shop"] });
  const email = newAddress();
  await open(`/pages/${id}/settings`);
  await page.getByRole("button", { name: /^Team/ }).click();
  await button(page, "Invite someone").click();
  await field(page, "E-mail address").fill(email);
  await expectAccessible(page);
  await button(page, "Send invitation").click();
  await expect(page.getByText("Editor · Invited")).toBeVisible();

  const [invitation] = await server.standIns.mail.sentTo(email);
  const editor = await newDevice();
  await open(/\/app(\/\S+)/.exec(invitation!.text)![1]!, editor);
  await button(editor, "Start for free").click();
  await submitLogin(editor, { email, password: "a long password" });
  await enterCode(editor, server, email);

  await editor.getByRole("button", { name: /^Shop,/ }).click();
  await field(editor, "Title").fill("Spring shop");
  await button(editor, "Save").click();
  await expect
    .poll(async () => (await owner.api.getPage({ params: { id } })).blocks)
    .toMatchObject([{ config: { title: "Spring shop" } }]);

  await editor.getByRole("tab", { name: "Settings" }).click();
  await expect(editor.getByRole("button", { name: /^Leave/ })).toBeVisible();
  await expect(editor.getByRole("button", { name: /^Team/ })).toBeHidden();
  await open(`/pages/${id}/team`, editor);
  await expect(editor).toHaveURL(new RegExp(`/pages/${id}$`));

  await open("/", editor);
  await expect(editor.getByRole("button", { name: /Studio/ })).toBeVisible();
  await button(editor, "Account").click();
  await expect(button(editor, "Sign out")).toBeVisible();
  await expect(editor.getByRole("button", { name: /^(Plan|Payments)/ })).toHaveCount(0);
  await open("/account");
  await expect(page.getByRole("button", { name: /^(Plan|Payments)/ })).toHaveCount(2);
});

test("a member's open screen follows a new role, and a revocation", async ({
  page,
  open,
  owner,
  server,
  newDevice,
}) => {
  const { id } = await makePage(owner.api);
  const account = await server.signUp();
  await owner.api.inviteMember({ params: { id }, body: { email: account.email, role: "editor" } });
  const member = await newDevice({ account });
  await open(`/pages/${id}/settings`, member);
  await expect(member.getByRole("button", { name: /^Leave/ })).toBeVisible();

  await open(`/pages/${id}/team`);
  await button(page, `Manage ${account.email}`).click();
  await page.getByRole("button", { name: "Make owner" }).click();
  await expect(member.getByRole("button", { name: /^Team/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, `Manage ${account.email}`).click();
  await button(page, "Revoke access").click();
  await button(page.getByRole("dialog", { name: "Revoke access?" }), "Revoke access").click();
  await expect(page.getByText("It's just you so far")).toBeVisible();
  await expect(member.getByText("This page isn't available")).toBeVisible();
});
