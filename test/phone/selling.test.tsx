import { randomUUID } from "node:crypto";

import type { Booking } from "@fingerpost/rules/selling";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { launchApp } from "./support/app";

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function setUp() {
  const store = createStore();
  const account = store.signUp();
  const { id } = await account.api.createPage({ body: { title: "Studio", slug: "studio" } });
  return {
    store,
    id,
    stored: () => account.api.getPage({ params: { id } }),
    launch: (at: string) => launchApp(store, { account, at }),
  };
}

test("a payment account is connected, and disconnected after asking", async () => {
  const { launch, stored } = await setUp();
  await launch("/payments");
  await type("Key ID", "studio");
  await type("Key secret", "right");
  await press("Connect");
  await screen.findByText(/A key ID starts with rzp_live_/);

  await type("Key ID", "rzp_test_studio");
  await press("Connect");
  await screen.findByText("Test mode");
  expect((await stored()).paymentsActive).toBe(true);

  await press("Disconnect Razorpay");
  await press("Disconnect");
  await screen.findByText("Find your keys");
  expect((await stored()).paymentsActive).toBe(false);
});

test.each([
  [
    "paidLink",
    { Name: "Lesson", Price: "₹1,299.50", "Private URL": "example.com/lesson" },
    { amountMinor: 129_950, url: "https://example.com/lesson" },
  ],
  ["tip", { "Amount 1": "25,5", "Amount 2": " " }, { amountsMinor: [2550, 20_000] }],
  ["booking", { Title: "Class", Price: "500" }, { amountMinor: 50_000, durationMinutes: 60 }],
])("the %s form stores typed amounts in minor units", async (block, fields, config) => {
  const { id, launch, stored } = await setUp();
  await launch(`/pages/${id}?block=${block}`);
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await press("Save");
  await waitFor(async () => expect((await stored()).blocks).toMatchObject([{ config }]));
});

test("a booking opens from Sales, and is cancelled after asking", async () => {
  const { store, id, launch } = await setUp();
  const booking: Booking = {
    id: randomUUID(),
    blockId: randomUUID(),
    title: "Wheel class",
    slotStart: "2099-03-08T18:00:00.000Z",
    slotEnd: "2099-03-08T19:00:00.000Z",
    name: "Ada",
    email: "ada@example.com",
    status: "confirmed",
    order: null,
  };
  store.handlers.listBookings = () => ({ bookings: [{ ...booking }], nextCursor: null });
  store.handlers.cancelBooking = ({ params }) => {
    if (params.bookingId === booking.id) booking.status = "cancelled";
  };

  await launch(`/pages/${id}/sales?list=upcoming`);
  await press(/Ada/);
  await screen.findByText("ada@example.com");
  await press("Cancel booking");
  await press("Cancel it");
  await screen.findAllByText("Cancelled");
  expect(screen.queryByRole("button", { name: "Cancel booking" })).toBeNull();
});
