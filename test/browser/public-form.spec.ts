import type { Page } from "@playwright/test";

import { FIELDS, makeFormPage } from "../support/forms";
import { startReceiver } from "../support/receiver";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { openForm, sendForm, THANKS } from "./support/forms";

const NOTE = '</textarea><b>गणित</b>, "स्तर 2"\nशाम';

async function expectRefusedThenSent(page: Page) {
  await page.getByLabel("Level").selectOption("Practised");
  await sendForm(page, { "E-mail": "Ada@Example.com", Phone: "call me", Note: NOTE });

  await expect(page.getByLabel("Phone")).toHaveAccessibleDescription(/^“Phone” must be a number/);
  await expect(page.getByLabel("Phone")).toHaveValue("call me");
  await expect(page.getByLabel("Note")).toHaveValue(NOTE);
  await expect(page.getByText(THANKS)).toBeHidden();

  await sendForm(page, { Phone: "+91 98765 43210" });
  await expect(page.getByText(THANKS)).toBeInViewport();
}

const STORED = {
  values: { email: "ada@example.com", phone: "+919876543210", level: "Practised", note: NOTE },
};

test("a form names a wrong answer, keeps what was typed, and is sent in place", async ({
  page,
  server,
}) => {
  const { url, contacts } = await makeFormPage((await server.signUp()).api);
  await openForm(page, url);
  await expectAccessible(page);
  await expectRefusedThenSent(page);

  await expect(page).toHaveURL(url);
  await expectAccessible(page);
  expect(await contacts()).toMatchObject([STORED]);
});

test("with scripts off it does the same, and a reload sends nothing again", async ({
  server,
  newDevice,
}) => {
  const { url, contacts } = await makeFormPage((await server.signUp()).api);
  const page = await newDevice({ javaScriptEnabled: false });
  await openForm(page, url);
  await expectRefusedThenSent(page);

  await page.reload();
  await expect(page.getByText(THANKS)).toBeVisible();
  expect(await contacts()).toMatchObject([STORED]);
});

test("a submission whose reply was lost counts once, and a second on purpose counts too", async ({
  page,
  server,
  browserConsole,
}) => {
  browserConsole.allow(/ERR_CONNECTION_RESET/);
  const receiver = await startReceiver();
  const { api } = await server.signUp({ plan: "pro" });
  const { url, params, contacts } = await makeFormPage(api);
  await api.saveWebhook({ params, body: { url: receiver.url } });
  const outcome = async () => ({
    contacts: (await contacts()).map((contact) => contact.webhookStatus),
    deliveries: receiver.received.length,
  });

  await page.route(
    "**/submissions",
    (route) => route.fetch().then(() => route.abort("connectionreset")),
    { times: 1 },
  );
  await openForm(page, url);
  await sendForm(page, { "E-mail": "ada@example.com" });
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await sendForm(page, {});
  await expect(page.getByText(THANKS)).toBeVisible();
  await expect.poll(outcome).toEqual({ contacts: ["sent"], deliveries: 1 });

  await page.getByRole("link", { name: "Fill it in again" }).click();
  await sendForm(page, { "E-mail": "ada@example.com" });
  await expect.poll(outcome).toEqual({ contacts: ["sent", "sent"], deliveries: 2 });
  receiver.stop();
});

test("a visitor is told when the form changed or closed under them", async ({ page, server }) => {
  const { api } = await server.signUp();
  const { url, id, blockId } = await makeFormPage(api);
  const params = { id, blockId };
  await openForm(page, url);

  const fields = [{ ...FIELDS.email, key: "work_email" }];
  await api.changeBlock({ params, body: { config: { fields } } });
  await sendForm(page, { "E-mail": "ada@example.com" });
  await expect(page.getByRole("alert")).toHaveText("This form has changed. Reload the page.");

  await api.changeBlock({ params, body: { hidden: true } });
  await sendForm(page, {});
  await expect(page.getByRole("alert")).toHaveText("This form is no longer taking responses.");
});

test("with scripts off, a form that closed says so", async ({ server, newDevice }) => {
  const { api } = await server.signUp();
  const { url, id, blockId } = await makeFormPage(api);
  const page = await newDevice({ javaScriptEnabled: false });
  await openForm(page, url);

  await api.changeBlock({ params: { id, blockId }, body: { hidden: true } });
  await sendForm(page, { "E-mail": "ada@example.com" });
  await expect(page.getByText("This form is no longer taking responses.")).toBeVisible();
});
