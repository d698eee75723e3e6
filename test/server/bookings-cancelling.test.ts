import { MINUTE_MS } from "@fingerpost/rules/time";
import { expect, test } from "vitest";

import { sellingServer } from "../support/selling-server";
import { booking, openShop, PRICE, slotAt } from "../support/shop";

const { server, provider, mail, shopOf, subjects, pay } = await sellingServer();

test("a past booking's receipt still gives its time once the page is gone", async () => {
  const shop = await shopOf(booking(PRICE));
  const made = await shop.book();
  await pay(made);
  server.clock.set(slotAt("19:00"));
  await shop.api.deletePage({ params: shop.params });
  expect(await shop.receipt(made.payUrl!)).toContain("18:00–19:00 (UTC)");
});

test("deleting a page cancels and refunds its upcoming bookings", async () => {
  const shop = await shopOf(booking(PRICE));
  const made = await shop.book();
  await pay(made);
  await shop.api.deletePage({ params: shop.params });
  await expect.poll(() => shop.receipt(made.payUrl!)).toContain("Refunded");
  expect(await subjects(shop.email)).toContain("Cancelled: Wheel class");
});

test("a page that can't be deleted during an outage keeps its bookings", async () => {
  const shop = await shopOf(booking(PRICE));
  await pay(await shop.book());
  await shop.book({ slotStart: slotAt("20:00") });
  provider.conditions.isDown = true;
  await expect(shop.api.deletePage({ params: shop.params })).rejects.toThrow("still open");
  expect(await shop.bookings()).toMatchObject([{ status: "confirmed" }, { status: "held" }]);
});

test("deleting an account refunds the bookings on all its pages before its keys go", async () => {
  const seller = await server.signUp({ plan: "pro" });
  const free = await openShop(server, { seller, title: "Talks", blocks: [booking()] });
  const priced = await openShop(server, { seller, title: "Classes", blocks: [booking(PRICE)] });
  await free.book();
  const made = [await priced.book(), await priced.book({ slotStart: slotAt("20:00") })];
  for (const held of made) await pay(held);

  await seller.api.deleteAccount();

  for (const { payUrl } of made) expect(await priced.receipt(payUrl!)).toContain("Refunded");
  const cancellations = async (to: string) =>
    (await mail.sentTo(to)).flatMap(({ text }) => /^\w+ has cancelled/.exec(text) ?? []);
  expect(await cancellations(free.email)).toEqual(["Talks has cancelled"]);
  expect(await cancellations(priced.email)).toEqual(Array(2).fill("Classes has cancelled"));
});

test("an account that can't be deleted during an outage keeps its bookings", async () => {
  const shop = await shopOf(booking(PRICE));
  await pay(await shop.book());
  provider.conditions.isDown = true;
  await expect(shop.api.deleteAccount()).rejects.toThrow("must be refunded");
  expect(await shop.bookings()).toMatchObject([{ status: "confirmed" }]);
});

test("cancelling without a payment account promises no refund, and asks the seller for one", async () => {
  const shop = await shopOf(booking(PRICE));
  const made = await shop.book();
  await pay(made);
  await shop.api.disconnectPayments();
  await shop.api.cancelBooking({ params: { ...shop.params, bookingId: made.id } });
  expect(JSON.stringify(await mail.sentTo(shop.email))).toContain("not been refunded yet");
  expect(await subjects(shop.user.email)).toContain("Refund needed: Wheel class");
});

test("cancelling frees the slot, tells the visitor once, and refunds them after an outage", async () => {
  const shop = await shopOf(booking(PRICE));
  const made = await shop.book();
  await pay(made);
  provider.conditions.isDown = true;
  const params = { ...shop.params, bookingId: made.id };
  await Promise.all([shop.api.cancelBooking({ params }), shop.api.cancelBooking({ params })]);
  expect(await shop.html()).toContain(slotAt("18:00"));
  expect((await subjects(shop.email)).sort()).toEqual([
    "Booked: Wheel class",
    "Cancelled: Wheel class",
  ]);

  provider.conditions.isDown = false;
  server.clock.advance(31 * MINUTE_MS);
  await shop.sweep();
  expect(await shop.bookings()).toMatchObject([
    { status: "cancelled", order: { status: "refunded" } },
  ]);
});

test("a hold that the owner cancelled is not brought back by its payment", async () => {
  const shop = await shopOf(booking(PRICE));
  const held = await shop.book();
  await shop.api.cancelBooking({ params: { ...shop.params, bookingId: held.id } });
  await pay(held);
  expect(await shop.bookings()).toMatchObject([
    { status: "cancelled", order: { status: "refunded" } },
  ]);
});

test("a booking can't be cancelled through another page, or once it is over", async () => {
  const [shop, other] = [await shopOf(booking()), await shopOf(booking())];
  const { id: bookingId } = await shop.book();
  const cancel = ({ api, params }) => api.cancelBooking({ params: { ...params, bookingId } });
  await expect(cancel(other)).rejects.toThrow("Booking not found");
  server.clock.set(slotAt("19:00"));
  await expect(cancel(shop)).rejects.toMatchObject({ code: "booking_over" });
  expect([await shop.bookings(), await shop.bookings({ when: "past" })]).toMatchObject([
    [],
    [{ id: bookingId }],
  ]);
});

test("a cancellation withdraws the event from the visitor's calendar", async () => {
  const shop = await shopOf(booking());
  const { id } = await shop.book();
  await shop.api.cancelBooking({ params: { ...shop.params, bookingId: id } });
  const told = (await mail.sentTo(shop.email)).find(({ subject }) => subject.includes("Cancelled"));
  expect(told.attachments[0].content).toMatch(
    new RegExp(`UID:${id}\\s+STATUS:CANCELLED\\s+SEQUENCE:1`),
  );
});
