import type { Currency } from "@fingerpost/rules/currencies";
import type { Page } from "@fingerpost/rules/page";
import { formatSlot, weeklySlots } from "@fingerpost/rules/slots";
import { zoneName } from "@fingerpost/rules/zone-names";
import { Button, Card, Chip, DateTimeField, Row, Select, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { serverNow } from "../../../../lib/server-clock";
import { useTakenRanges } from "../../../sales/queries";

export type BookingValues = {
  title: string;
  durationMinutes: string;
  price: string;
  currency: Currency;
  slots: string[];
  note: string | null;
};

const REPEATS = [1, 2, 4, 8, 12, 26].map((weeks) => ({
  value: String(weeks),
  label: weeks === 1 ? "No, just once" : `For ${weeks} weeks`,
}));

/** What the picker shows, and the slots that it has put in the form so far. */
interface Picked {
  first: Date | null;
  weeks: string;
  added: string[];
}

interface Props {
  control: Control<BookingValues>;
  page: Page;
}

/** A picked time joins the slots at once, so saving without "Add another time" loses nothing. */
export function SlotFields({ control, page }: Props): ReactNode {
  const { timeZone } = page;
  const taken = new Set(useTakenRanges(page)?.map(({ start }) => start));
  const { field, fieldState } = useController({ control, name: "slots" });
  const [picked, setPicked] = useState<Picked>({ first: null, weeks: "1", added: [] });
  const now = serverNow();
  const booked = field.value.filter((slot) => taken.has(slot));
  const offered = field.value.filter((slot) => !taken.has(slot));
  const isPast = picked.first !== null && picked.first <= now;

  function pick(first: Date | null, weeks: string): void {
    const others = field.value.filter((slot) => !picked.added.includes(slot));
    const series = first && first > now ? weeklySlots(first, Number(weeks), timeZone) : [];
    const added = series.filter((slot) => !others.includes(slot));
    setPicked({ first, weeks, added });
    field.onChange([...others, ...added].sort());
  }

  return (
    <Card padding="md" label="Times">
      <DateTimeField
        label="Offer a time"
        hint={`In the page's time zone, ${zoneName(timeZone)}.`}
        error={isPast ? "Choose a time that is still to come" : fieldState.error?.message}
        timeZone={timeZone}
        minimum={now}
        value={picked.first}
        onChange={(first) => pick(first, picked.weeks)}
      />
      <Select
        label="Repeat weekly"
        options={REPEATS}
        value={picked.weeks}
        onChange={(weeks) => pick(picked.first, weeks)}
      />
      {picked.first && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add another time"
          onPress={() => setPicked({ ...picked, first: null, added: [] })}
        />
      )}
      {offered.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label="Times on offer. Press one to remove it.">
          {offered.map((slot) => (
            <Chip
              key={slot}
              icon="x"
              label={formatSlot(slot, timeZone, now)}
              onPress={() => field.onChange(field.value.filter((other) => other !== slot))}
            />
          ))}
        </Row>
      )}
      {booked.length > 0 && (
        <Text variant="caption" tone="muted">
          Booked or being paid for:{" "}
          {booked.map((slot) => formatSlot(slot, timeZone, now)).join("; ")}. Bookings are cancelled
          under Settings → Sales.
        </Text>
      )}
    </Card>
  );
}
