import { randomUUID } from "node:crypto";

import { bookings } from "@fingerpost/database/schema/selling";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { checkedApi } from "../support/checked-api";
import { sellingServer } from "../support/selling-server";
import { booking, openShop, PRICE, slotAt } from "../support/shop";

const { server, provider, mail, shopOf, subjects, pay } = await sellingServer();
const { db } = server.context;

test("a free booking confirms at once, in each side's zone and with a calendar file", async () => {
  const shop = await shopOf(booking());
  await shop.api.disconnectPayments();
  const made = await shop.book({ timeZone: "Asia/Tokyo", name: "Ada\nEND:VEVENT" });
  expect(made).toEqual({ id: made.id, status: "confirmed", receiptUrl: made.receiptUrl });

  const [[toVisitor], [toOwner]] = [
    await mail.sentTo(shop.email),
    await mail.sentTo(shop.user.email),
  ];
  expect(toVisitor.text).toContain("03:00–04:00 (Asia/Tokyo)");
  expect(toOwner.text).toContain("18:00–19:00 (UTC)");
  const { content } = toVisitor.attachments[0];
  expect(content).toMatch(/DTSTART:\d{4}0308T180000Z\r?\nDTEND:\d{4}0308T190000Z/);
  expect(content.match(/^END:VEVENT/gm)).toHaveLength(1);
  expect(await (await fetch(`${made.receiptUrl}/booking.ics`)).text()).toContain(`UID:${made.id}`);
});

test("a calendar file folds and escapes a long title", async () => {
  const title = `Clay; ${"मिट्टी🙂".repeat(12)}`;
  const { receiptUrl } = await (await shopOf(booking({ title }))).book();
  const file = await (await fetch(`${receiptUrl}/booking.ics`)).text();
  expect(file.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(file.replaceAll("\r\n ", "")).toContain(`SUMMARY:${title.replace(";", "\\;")}`);
});

test("the same form resumes its hold, while the page offers that time at that price", async () => {
  const shop = await shopOf(booking(PRICE));
  const form = { pageId: shop.page.id, blockId: shop.page.blocks[0].id, name: "Ada" };
  const post = (email: string) =>
    fetch(`${server.url}/bookings`, {
      method: "POST",
      body: new URLSearchParams({ ...form, email, slotStart: slotAt("18:00") }),
      redirect: "manual",
    });
  const payUrlFor = async (email: string) => (await post(email)).headers.get("location");

  const first = await payUrlFor(shop.email);
  expect(first).toContain("plink_");
  expect(await payUrlFor(shop.email.toUpperCase())).toBe(first);
  expect((await post("bo@example.com")).status).toBe(409);
  expect(await shop.statuses()).toEqual(["created"]);

  server.clock.advance(10 * MINUTE_MS);
  expect(await payUrlFor(shop.email)).not.toBe(first);

  const params = { ...shop.params, blockId: form.blockId };
  await shop.api.unpublishPage({ params: shop.params });
  expect(await payUrlFor(shop.email)).toBeNull();
  await shop.api.publishPage({ params: shop.params });
  await shop.api.changeBlock({ params, body: { config: { amountMinor: 9900 } } });
  expect((await post(shop.email)).status).toBe(409);
});

test("one e-mail address gets ten upcoming bookings on a page", async () => {
  const [last, ...slots] = Array.from({ length: 11 }, (_, hour) => slotAt(`${hour + 10}:00`));
  const shop = await shopOf(booking({ slots: [last, ...slots] }));
  for (const slotStart of slots) await shop.book({ slotStart });
  await expect(shop.book({ slotStart: last })).rejects.toThrow("up to 10 upcoming bookings");
});

test("only an offered time that is still to come can be booked", async () => {
  const shop = await shopOf(booking());
  const refusal = { status: 400, fields: { slotStart: expect.stringContaining("isn't on offer") } };
  await expect(shop.book({ slotStart: slotAt("18:05") })).rejects.toMatchObject(refusal);
  server.clock.set(slotAt("18:00"));
  await expect(shop.book()).rejects.toMatchObject(refusal);
  expect(await shop.html()).not.toContain(slotAt("18:00"));
});

test("a booking takes overlapping slots from the page's other blocks, but not the next one", async () => {
  const shop = await shopOf(booking(), booking({ slots: [slotAt("18:30"), slotAt("19:00")] }));
  expect(await shop.html()).toContain(slotAt("18:30"));
  await shop.book();
  expect(await shop.html()).not.toContain(slotAt("18:30"));
  expect(await shop.html()).toContain(slotAt("19:00"));

  const other = (time) => shop.book({ blockId: shop.page.blocks[1].id, slotStart: slotAt(time) });
  await expect(other("18:30")).rejects.toMatchObject({ status: 409, code: "slot_taken" });
  await expect(other("19:00")).resolves.toMatchObject({ status: "confirmed" });
});

test("50 requests racing for one slot, on two servers, give one hold", async () => {
  const [shop, twin] = [await shopOf(booking(PRICE)), await server.twin()];
  const body = {
    blockId: shop.page.blocks[0].id,
    slotStart: slotAt("18:00"),
    name: "Ada",
    email: shop.email,
  };
  const outcomes = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      checkedApi([server, twin][index % 2].url, undefined, { "user-agent": `Phone ${index}` })
        .createBooking({ body })
        .then(
          ({ status }) => status,
          ({ code }) => code,
        ),
    ),
  );
  expect(outcomes.sort()).toEqual(["held", ...Array(49).fill("slot_taken")]);
  expect(await shop.statuses()).toEqual(["created"]);
});

test("PostgreSQL itself refuses an overlap", async () => {
  const { id } = await (await shopOf(booking())).book();
  const [row] = await db.select().from(bookings).where(eq(bookings.id, id));
  await expect(
    db.insert(bookings).values({ ...row, id: randomUUID(), receiptToken: "other" }),
  ).rejects.toMatchObject({
    cause: { constraint: "bookings_no_overlap" },
  });
});

test("a hold lasts ten minutes, and then its link is cancelled", async () => {
  const shop = await shopOf(booking(PRICE));
  const { payUrl } = await shop.book();
  server.clock.advance(9 * MINUTE_MS);
  await shop.sweep();
  expect(await shop.html()).not.toContain(slotAt("18:00"));
  expect(await shop.bookings()).toMatchObject([{ status: "held", order: { status: "created" } }]);

  server.clock.advance(MINUTE_MS);
  expect(await shop.html()).toContain(slotAt("18:00"));
  expect(await shop.bookings()).toEqual([]);
  await shop.sweep();
  expect((await provider.linkAt(payUrl!)).status).toBe("cancelled");
  expect(await shop.statuses()).toEqual(["failed"]);
});

test.each([0, 11])(
  "a payment after %i minutes confirms a slot that nobody else took",
  async (minutes) => {
    const shop = await shopOf(booking(PRICE));
    const held = await shop.book();
    server.clock.advance(minutes * MINUTE_MS);
    await shop.sweep();
    await pay(held);
    server.clock.advance(20 * MINUTE_MS);
    expect(await shop.bookings()).toMatchObject([
      { status: "confirmed", order: { status: "paid" } },
    ]);
    expect(await subjects(shop.email)).toEqual(["Booked: Wheel class"]);
    expect(await shop.html()).not.toContain(slotAt("18:00"));
  },
);

test("a payment for a slot that was retaken is refunded, and both sides are told", async () => {
  const shop = await shopOf(booking(PRICE));
  const late = await shop.book();
  server.clock.advance(11 * MINUTE_MS);
  await pay(await shop.book({ name: "Bo", email: "bo@example.com" }));
  await pay(late);

  expect(await shop.statuses()).toEqual(["paid", "refunded"]);
  expect(await shop.bookings()).toMatchObject([{ name: "Bo", status: "confirmed" }]);
  expect(await subjects(shop.email)).toEqual(["Not booked: Wheel class"]);
  expect(await subjects(shop.user.email)).toContain("Late payment: Wheel class");
});

test("a slot is not held when the payment can't be started", async () => {
  const shop = await shopOf(booking(PRICE));
  provider.conditions.isDown = true;
  await expect(shop.book()).rejects.toMatchObject({ code: "provider_away" });
  expect(await shop.api.getTakenTimes({ params: shop.params })).toEqual({ taken: [] });
});

test("bookings and their orders are paged", async () => {
  const slots = Array.from({ length: 52 }, (_, index) =>
    new Date(Date.parse(slotAt("00:00")) + index * 60 * MINUTE_MS).toISOString(),
  );
  const { api, params, page } = await shopOf(booking({ ...PRICE, slots }));
  for (const slotStart of slots) {
    const visitor = checkedApi(server.url, undefined, { "user-agent": slotStart });
    await visitor.createBooking({
      body: {
        blockId: page.blocks[0].id,
        slotStart,
        name: "Ada",
        email: `${randomUUID()}@example.com`,
      },
    });
  }

  const first = await api.listBookings({ params });
  const rest = await api.listBookings({ params, query: { cursor: first.nextCursor } });
  expect([...first.bookings, ...rest.bookings].map(({ slotStart }) => slotStart)).toEqual(slots);
  const { nextCursor: cursor } = await api.listOrders({ params });
  expect(await api.listOrders({ params, query: { cursor } })).toMatchObject({
    orders: [{}, {}],
    nextCursor: null,
  });
});

test("a booking's note reaches only those who are really booked", async () => {
  const note = "Ring the green bell.";
  const gets = async (shop, { receiptUrl }) => ({
    receipt: (await (await fetch(receiptUrl)).text()).includes(note),
    mail: JSON.stringify(await mail.sentTo(shop.email)).includes(note),
  });
  const free = await shopOf(booking({ note }));
  expect(await free.html()).not.toContain(note);
  expect(await gets(free, await free.book())).toEqual({ receipt: true, mail: true });

  for (const mode of ["live", "test"] as const) {
    const shop = await openShop(server, { mode, blocks: [booking({ ...PRICE, note })] });
    const held = await shop.book();
    expect(await gets(shop, held)).toEqual({ receipt: false, mail: false });
    await pay(held);
    expect(await gets(shop, held)).toEqual({ receipt: mode === "live", mail: mode === "live" });
    await shop.api.cancelBooking({ params: { ...shop.params, bookingId: held.id } });
    expect((await gets(shop, held)).receipt).toBe(false);
  }
});

test("a booking from a page that showed another price is refused with the new one", async () => {
  const shop = await shopOf(booking(PRICE));
  expect(await shop.html()).toContain('name="shownPrice" value="₹199"');
  await expect(shop.book({ shownPrice: "Free" })).rejects.toThrow("is now ₹199");
  expect(await shop.book({ shownPrice: "₹199" })).toMatchObject({ status: "held" });
});
