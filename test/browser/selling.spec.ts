import { text } from "node:stream/consumers";

import type { Page } from "@playwright/test";

import { booking, openShop, paidLink, PRICE, PRIVATE_URL, slotAt, tip } from "../support/shop";
import { expectAccessible } from "./support/accessibility";
import { button, choose, expectSaved, saveForm } from "./support/editor";
import { test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";
import { openForm, sendForm } from "./support/forms";

const email = "ada@example.com";
const heading = (page: Page) => page.getByRole("heading", { level: 1 });

test("a ₹199 product shows once payments are connected, and is paid only on the provider's word", async ({
  page,
  open,
  openEditor,
  newDevice,
}) => {
  const { id, url } = await openEditor(["Shop"], { published: true });
  await button(page, "Add block").click();
  await choose(page, "Product");
  await page.getByLabel("Price").fill("1.999");
  await button(page, "Save").click();
  await expect(page.getByText("Price can have 2 decimals at most")).toBeVisible();
  await expect(page.getByText("Name can't be empty")).toBeVisible();
  await saveForm(page, { Name: "Recipe book", Price: "₹199" });
  await expect(page.getByText("Connect payments to show")).toBeVisible();
  await expectSaved(page);
  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(visitor.locator(".block")).toHaveText(["Shop"]);

  await open("/payments");
  await page.getByLabel("Key ID").fill("rzp_test_studio");
  await page.getByLabel("Key secret").fill("wrong");
  await button(page, "Connect").click();
  await expect(page.getByText("Razorpay doesn't accept these keys")).toBeVisible();
  await page.getByLabel("Key secret").fill("right");
  await button(page, "Connect").click();
  await expect(page.getByText("Test mode")).toBeVisible();
  await expectAccessible(page);

  await openForm(visitor, url, "Recipe book");
  await expectAccessible(visitor);
  await sendForm(visitor, { "E-mail": email }, "Pay ₹199");
  await button(visitor, "Fail").click();
  await expect(visitor.getByText("The payment failed")).toBeVisible();
  await open(`/pages/${id}/sales`);
  await expect(page.getByTestId("sale")).toContainText(/₹199.*Test.*Pending/);

  await button(visitor, "Pay").click();
  await expect(heading(visitor)).toHaveText("Payment received");
  await expectAccessible(visitor);
  await page.reload();
  await expect(page.getByTestId("sale")).toContainText("Paid");
  await expectAccessible(page);
});

test("a product's form leads to Payments, and keeps what was typed", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor([]);
  await button(page, "Add block").click();
  await choose(page, "Product");
  await page.getByLabel("Name").fill("Recipe book");
  await page.getByLabel("Price").fill("199");
  await button(page, "Save and connect payments").click();
  await expect(page.getByLabel("Key ID")).toBeVisible();
  await expect.poll(storedTitles).toEqual(["Recipe book"]);
});

test("orders export as a spreadsheet", async ({ page, open, owner, server }) => {
  const named = { ...paidLink, config: { ...paidLink.config, name: "=Lesson" } };
  const shop = await openShop(server, { blocks: [named], seller: owner });
  await shop.order();
  await open(`/pages/${shop.page.id}/sales`);
  const download = page.waitForEvent("download");
  await button(page, "Export orders").click();
  const [, row] = (await text(await (await download).createReadStream())).split("\r\n");
  expect(row).toContain(`"'=Lesson","${shop.email}","199","INR","created","no"`);
});

test("with scripts off, a receipt waits for the provider and then gives the paid link", async ({
  server,
  newDevice,
}) => {
  const shop = await openShop(server, { blocks: [paidLink] });
  const visitor = await newDevice({ javaScriptEnabled: false });
  await openForm(visitor, shop.page.url, "Lesson");
  await sendForm(visitor, { "E-mail": email }, "Pay ₹199");
  await expect(button(visitor, "Fail")).toBeVisible();

  const payUrl = visitor.url();
  await visitor.goto((await server.standIns.selling.linkAt(payUrl)).callback_url);
  await expect(heading(visitor)).toHaveText("Waiting for confirmation");
  await server.standIns.selling.capture(payUrl);
  await expect(visitor.getByRole("link", { name: "Open your link" })).toHaveAttribute(
    "href",
    PRIVATE_URL,
  );
});

test("a tip is a suggested amount or the visitor's own, and a wrong one is kept to mend", async ({
  page,
  server,
}) => {
  const { url } = (await openShop(server, { blocks: [tip] })).page;
  await openForm(page, url, "Buy us clay");
  await page.getByLabel("own amount").fill("7");
  await page.getByLabel("₹100").check();
  await sendForm(page, { "E-mail": email });
  await expect(page.getByRole("article")).toContainText("₹100");

  await openForm(page, url, "Buy us clay");
  await sendForm(page, { "E-mail": email, "own amount": "0" });
  await expect(page.getByLabel("own amount")).toHaveAccessibleDescription("Amount must be above 0");
  await sendForm(page, { "own amount": "1 299,50" });
  await expect(page.getByRole("article")).toContainText("₹1,299.50");
});

test("a Kolkata slot shows in a New York visitor's zone, on both sides of summer time", async ({
  server,
  newDevice,
}) => {
  const slots = ["2027-03-08T18:00:00+05:30", "2027-03-15T18:00:00+05:30"];
  const shop = await openShop(server, { blocks: [booking({ slots })], timeZone: "Asia/Kolkata" });
  server.clock.set("2027-03-01T00:00:00Z");

  const plain = await newDevice({ javaScriptEnabled: false });
  await openForm(plain, shop.page.url, "Wheel class");
  await expect(plain.getByRole("group", { name: "Asia/Kolkata" })).toContainText(/18:00.*18:00/);

  const visitor = await newDevice({ timezoneId: "America/New_York" });
  await openForm(visitor, shop.page.url, "Wheel class");
  await expect(visitor.getByRole("group", { name: "America/New York" })).toContainText(
    /8 Mar.*07:30.*15 Mar.*08:30/,
  );
  await expectAccessible(visitor);
  await visitor.getByLabel("07:30").check();
  await sendForm(visitor, { Name: "Ada", "E-mail": email }, "Book this time");
  await expect(heading(visitor)).toHaveText("You’re booked");
  await expect(visitor.getByText("07:30–08:30 (America/New York)")).toBeVisible();

  await plain.getByLabel("Mon 8 Mar").check();
  await sendForm(plain, { Name: "Bo", "E-mail": email }, "Book this time");
  await expect(plain.getByText("That time has just been taken")).toBeVisible();
  await expect(plain.getByLabel("Name")).toHaveValue("Bo");
  await expect(plain.getByRole("radio")).toHaveCount(1);
});

test("slots repeat weekly in the page's zone, and the preview leaves out a taken one", async ({
  page,
  open,
  server,
  openEditor,
}) => {
  const { id, stored } = await openEditor(["Shop"], { published: true, timeZone: "Asia/Kolkata" });
  await button(page, "Add block").click();
  await choose(page, "Booking");
  await page.getByLabel("Offer a time").fill(slotAt("18:00").slice(0, 16));
  await page.getByLabel("Repeat weekly").click();
  await page.getByRole("radio", { name: "For 4 weeks" }).click();
  await page.getByRole("button", { name: "22 Mar" }).click();
  await expectAccessible(page);
  await saveForm(page, { Title: "Wheel class" });
  await expectSaved(page);

  const block = (await stored()).blocks.find(({ type }) => type === "booking")!;
  const slots = ["03-08", "03-15", "03-29"].map((day) => slotAt("12:30", day));
  expect(block.config).toMatchObject({ slots, amountMinor: null });

  await open(`/pages/${id}/preview`);
  const offered = page.getByTitle("Page preview").contentFrame().locator("[name=slotStart]");
  await expect(offered).toHaveCount(3);
  await server.api.createBooking({
    body: { blockId: block.id, slotStart: slots[0]!, name: "Ada", email },
  });
  await expect(offered).toHaveCount(2);
});

test("an owner cancels a paid booking, which refunds it, and stops offering its time", async ({
  page,
  open,
  owner,
  server,
  newDevice,
}) => {
  const shop = await openShop(server, {
    blocks: [booking({ ...PRICE, slots: [slotAt("18:00")] })],
    seller: owner,
  });
  const visitor = await newDevice();
  await openForm(visitor, shop.page.url, "Wheel class");
  await visitor.getByRole("radio").first().check();
  await sendForm(visitor, { Name: "Ada", "E-mail": email }, "Book and pay ₹199");
  await button(visitor, "Pay").click();
  await expect(visitor.getByRole("link", { name: "Add to calendar" })).toBeVisible();

  await open(`/pages/${shop.page.id}/sales`);
  await page.getByRole("radio", { name: "Bookings", exact: true }).click();
  await page.getByTestId("sale").filter({ hasText: "Confirmed" }).click();
  await page.getByRole("checkbox", { name: "Offer this time again afterwards" }).click();
  await button(page, "Cancel booking").click();
  await button(page, "Cancel it").click();
  await expect(page.getByText("₹199 · Refunded")).toBeVisible();
  await visitor.reload();
  await expect(heading(visitor)).toHaveText("Refunded");
  await expect.poll(shop.html).not.toContain(slotAt("18:00"));
});
