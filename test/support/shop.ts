import { sweepOrders } from "@fingerpost/server/selling/sweep";

import { makePage, type TestServer, uniqueName } from "./server";

export const PRIVATE_URL = "https://example.com/private-lesson";
export const NOTE = "Collect it at the studio.";
export const PRICE = { amountMinor: 19_900, currency: "INR" };

/** A time of day in UTC, early next year. */
export const slotAt = (time: string, day = "03-08") =>
  `${new Date().getFullYear() + 1}-${day}T${time}:00.000Z`;

export const product = {
  type: "product",
  config: { name: "Recipe book", note: NOTE, ...PRICE },
} as const;
export const paidLink = {
  type: "paidLink",
  config: { name: "Lesson", url: PRIVATE_URL, ...PRICE },
} as const;
export const tip = {
  type: "tip" as const,
  config: { title: "Buy us clay", currency: "INR", amountsMinor: [5000, 10_000] },
};
export const booking = (more = {}) => ({
  type: "booking" as const,
  config: {
    title: "Wheel class",
    durationMinutes: 60,
    slots: [slotAt("18:00"), slotAt("20:00")],
    ...more,
  },
});

const read = async (url: string) => (await fetch(url)).text();

type Options = Parameters<typeof makePage>[1] & {
  mode?: "live" | "test";
  seller?: Awaited<ReturnType<TestServer["signUp"]>>;
};

/** A published page of a seller with an active payment account, and a buyer of its first block. */
export async function openShop(server: TestServer, { mode = "live", seller, ...options }: Options) {
  const { api, user } = seller ?? (await server.signUp({ plan: "pro" }));
  const keys = { keyId: `rzp_${mode}_${uniqueName()}`, keySecret: `secret-${uniqueName()}` };
  await api.connectPayments({ body: keys });
  const page = await makePage(api, { published: true, ...options });
  const params = { id: page.id };
  const blockId = page.blocks[0]!.id;
  const email = `${uniqueName()}@example.com`;

  return {
    api,
    user,
    keys,
    page,
    params,
    email,
    order: (more = {}) => server.api.createOrder({ body: { blockId, email, ...more } }),
    book: (more = {}) =>
      server.api.createBooking({
        body: { blockId, email, name: "Ada", slotStart: slotAt("18:00"), ...more },
      }),
    statuses: async () => (await api.listOrders({ params })).orders.map(({ status }) => status),
    bookings: async (query = {}) => (await api.listBookings({ params, query })).bookings,
    html: () => read(page.url),
    receipt: async (payUrl: string) =>
      read((await server.standIns.selling.linkAt(payUrl)).callback_url),
    sweep: () => sweepOrders.run(server.context),
  };
}
