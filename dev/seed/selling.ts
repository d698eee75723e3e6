import { randomUUID } from "node:crypto";

import type { Api } from "@fingerpost/contract/client";
import { placesAt } from "@fingerpost/rules/places";
import { weeklySlots } from "@fingerpost/rules/slots";

import { DRAWINGS } from "./drawings";
import { uploadDrawing } from "./pictures";
import type { Sample } from "./sample";

/** Next Saturday, at this time in UTC. */
function saturdayAt(hours: number, minutes: number, now: Date): Date {
  const day = now.getUTCDate() + (6 - now.getUTCDay() || 7);
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), day, hours, minutes));
}

export async function seedSelling({ server, owner: { api }, pageId }: Sample): Promise<void> {
  const params = { id: pageId };
  const provider = server.standIns.selling;

  async function addAt(
    index: number,
    block: Parameters<Api["addBlock"]>[0]["body"],
  ): Promise<string> {
    const id = randomUUID();
    const place = placesAt((await api.getPage({ params })).blocks, [id], index)[id];
    return (await api.addBlock({ params, body: { ...block, id, place } })).id;
  }

  async function pay({ payUrl = "" }): Promise<void> {
    await provider.capture(payUrl);
    await provider.sendWebhook(payUrl, "payment_link.paid");
  }

  await api.connectPayments({ body: { keyId: "rzp_live_KilnAndCo00001", keySecret: "sample" } });
  const slots = [5, 10].flatMap((hour) =>
    weeklySlots(saturdayAt(hour, 30, server.context.now()), 4, "UTC"),
  );
  const classes = await addAt(2, {
    type: "booking",
    config: {
      title: "Book a wheel class",
      durationMinutes: 90,
      slots,
      amountMinor: 120_000,
      currency: "INR",
    },
  });
  const book = await addAt(3, {
    type: "product",
    config: {
      name: "Glaze recipe book",
      amountMinor: 19_900,
      currency: "INR",
      imageUrl: await uploadDrawing(api, DRAWINGS.glazeBook),
      note: "Show this receipt at the studio to collect your copy.",
    },
  });

  for (const email of ["tom@example.org", "zoe@example.com"]) {
    await pay(await api.createOrder({ body: { blockId: book, email } }));
  }
  const body = {
    blockId: classes,
    slotStart: slots[0] ?? "",
    name: "Meera",
    email: "meera@example.com",
  };
  await pay(await api.createBooking({ body }));
}
