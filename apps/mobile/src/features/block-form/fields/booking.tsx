import { bookingBlock, bookingPrice } from "@fingerpost/rules/blocks/booking";
import { DEFAULT_CURRENCY } from "@fingerpost/rules/currencies";
import { formatAmount, formatMoney } from "@fingerpost/rules/money";
import { formatDuration, freeSlots } from "@fingerpost/rules/slots";
import { countOf } from "@fingerpost/rules/text";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { serverNow } from "../../../lib/server-clock";
import { defineKind, type FieldsProps } from "../block-kind";
import { FormText } from "../controlled-fields";
import { PaymentsNotice, PriceFields } from "./selling/money-fields";
import { type BookingValues, SlotFields } from "./selling/slot-fields";
import { currencyOf, withTypedAmounts } from "./selling/typed-amounts";

function BookingFields({ form: { control }, page }: FieldsProps<BookingValues>): ReactNode {
  const price = useWatch({ control, name: "price" });
  return (
    <>
      <FormText control={control} name="title" label="Title" />
      <FormText control={control} name="durationMinutes" label="Length in minutes" kind="number" />
      <PriceFields control={control} placeholder="Free" />
      {price.trim() !== "" && <PaymentsNotice page={page} />}
      <SlotFields control={control} page={page} />
      <FormText
        control={control}
        name="note"
        label="Note for those who book"
        hint="Shown and e-mailed once they are booked. Say where to meet, and how to reach you."
        multiline
        optional
      />
    </>
  );
}

export const bookingKind = defineKind<"booking", BookingValues>({
  name: "Booking",
  icon: "calendar",
  line: "Offer times that people can book",
  schema: withTypedAmounts(bookingBlock.schema, (values: BookingValues, read) => ({
    ...values,
    durationMinutes: Number(values.durationMinutes),
    amountMinor: values.price.trim() ? read(values.price, "Price", ["price"]) : null,
  })),
  values(config) {
    const price = bookingPrice(config);
    return {
      title: config.title,
      durationMinutes: String(config.durationMinutes),
      price: price ? formatAmount(price) : "",
      currency: config.currency ?? DEFAULT_CURRENCY,
      slots: freeSlots(config, serverNow()),
      note: config.note ?? null,
    };
  },
  start: (page) => ({
    title: "",
    durationMinutes: "60",
    price: "",
    currency: currencyOf(page),
    slots: [],
    note: null,
  }),
  unfinished: { title: "Your booking" },
  summary: (config) =>
    `${formatDuration(config.durationMinutes)} · ${countOf(freeSlots(config, serverNow()).length, "time")} to come`,
  price(config) {
    const price = bookingPrice(config);
    return price && formatMoney(price);
  },
  Fields: BookingFields,
});
