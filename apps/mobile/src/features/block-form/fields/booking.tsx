import { bookingBlock } from "@fingerpost/rules/blocks/booking";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const bookingKind = defineKind<"booking">({
  name: "Booking",
  icon: "calendar",
  line: "Offer times that people can book",
  schema: bookingBlock.schema,
  values: (config) => config,
  start: () => ({ title: "", durationMinutes: 60, slots: [] }),
  summary: () => "Booking",
  Fields: ({ form }) => <FormText control={form.control} name="title" label="Title" />,
});
