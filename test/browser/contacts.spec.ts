import { readFile } from "node:fs/promises";

import { Webhook } from "standardwebhooks";

import { copyContact, FIELDS, form, makeFormPage, readCsv } from "../support/forms";
import { startReceiver } from "../support/receiver";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { openForm, sendForm, THANKS } from "./support/forms";

const email = "ada@example.com";

test("two submissions from the web are two entries under their form, and two rows of its CSV", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const forms = [form("Calls", [FIELDS.phone]), form("Classes", [FIELDS.email, FIELDS.note])];
  const { id, url, slug, submit } = await makeFormPage(owner.api, forms);
  await submit({ phone: "5550142" });
  const notes = ['गणित, "स्तर 2"\nशाम', "=2+2"];
  const visitor = await newDevice();
  for (const note of notes) {
    await openForm(visitor, url);
    await sendForm(visitor, { "E-mail": email, Note: note });
    await expect(visitor.getByText(THANKS).last()).toBeVisible();
  }

  await open(`/pages/${id}/contacts`);
  await expect(page.getByTestId("contact")).toHaveCount(3);
  await page.getByRole("radio", { name: "Classes" }).click();
  await expect(page.getByTestId("contact")).toHaveCount(2);
  await page.reload();
  await expect(page.getByTestId("contact")).toHaveCount(2);
  await expectAccessible(page);

  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const download = await downloading;
  const csv = await readFile(await download.path(), "utf8");
  expect(download.suggestedFilename()).toBe(`${slug}-contacts.csv`);
  expect(csv).toMatch(/^\uFEFF"createdAt",/);
  expect(readCsv(csv).map((row) => row.slice(1))).toEqual([
    ["block title", "email", "note"],
    ["Classes", email, "'=2+2"],
    ["Classes", email, notes[0]],
  ]);

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Export CSV" })).toBeDisabled();
  await expect(page.getByTestId("contact")).toHaveCount(2);
});

test("a new contact shows on coming back to the tab, opens, and can be deleted", async ({
  page,
  owner,
  open,
}) => {
  const { id, submit, contacts } = await makeFormPage(owner.api);
  await open(`/pages/${id}/contacts`);
  await expect(page.getByText("No responses yet")).toBeVisible();

  await page.getByRole("tab", { name: "Settings" }).click();
  await submit({ email, name: "Ada", level: "Practised" });
  await page.getByRole("tab", { name: "Contacts" }).click();
  await page.getByTestId("contact").click();
  await expect(page.getByRole("dialog", { name: "Ada" })).toContainText(/Level\s*Practised/);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Delete contact" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No responses yet")).toBeVisible();
  expect(await contacts()).toEqual([]);
});

test("scrolling loads older contacts, down to the oldest", async ({
  page,
  owner,
  open,
  server,
}) => {
  const { id, submit } = await makeFormPage(owner.api);
  await copyContact(server, (await submit({ email })).id, 119);
  await open(`/pages/${id}/contacts`);
  await page.getByTestId("contact").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText("Visitor 119")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("below Pro, the webhook screen leads to Plan", async ({ page, owner, open }) => {
  const { id } = await makeFormPage(owner.api);
  await open(`/pages/${id}/webhook`);
  await page.getByRole("button", { name: "See plans" }).click();
  await expect(page).toHaveURL(/\/plan/);
});

test.describe("on Pro", () => {
  test.use({ plan: "pro" });

  test("an owner sets up a webhook, tests it, and sees each contact's status", async ({
    page,
    owner,
    open,
    server,
  }) => {
    const receiver = await startReceiver((response, count) =>
      response.writeHead(count === 1 ? 200 : 500).end(),
    );
    const { id, params, submit, contacts } = await makeFormPage(owner.api);
    await open(`/pages/${id}/webhook`);

    await page.getByRole("button", { name: "Add an address" }).click();
    const address = page.getByRole("textbox", { name: "Address" });
    await address.fill("ftp://localhost");
    await address.press("Enter");
    await expect(page.getByText("URL must start with http:// or https://")).toBeVisible();
    await address.fill(receiver.url);
    await page.getByRole("button", { name: "Save" }).click();

    await page.getByRole("button", { name: "Send a test" }).click();
    await expect(page.getByText("The receiver answered 200.")).toBeVisible();
    await page.getByRole("button", { name: "Show secret" }).click();
    const secret = await page.getByText(/^whsec_[^•]/).innerText();
    const { body, headers } = receiver.received[0]!;
    expect(new Webhook(secret).verify(body, headers)).toMatchObject({ type: "submission.test" });
    await expectAccessible(page);

    await submit({ email });
    await expect
      .poll(() => server.hurryJobs().then(() => contacts()))
      .toMatchObject([{ webhookStatus: "failed" }]);
    await page.getByRole("switch", { name: "Send new responses" }).click();
    await expect
      .poll(() => owner.api.getWebhook({ params }))
      .toMatchObject({ webhook: { active: false } });

    await open(`/pages/${id}/contacts`);
    await expect(page.getByTestId("contact")).toContainText("Webhook failed");
    receiver.stop();
  });
});
