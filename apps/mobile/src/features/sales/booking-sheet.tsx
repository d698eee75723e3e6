import { formatMoney } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import type { Booking } from "@fingerpost/rules/selling";
import { formatBookedTime } from "@fingerpost/rules/slots";
import { Button, Checkbox, confirm, Sheet } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { usePageSync } from "../../lib/edits/use-page";
import { Facts } from "../../lib/facts";
import { useCancelBooking } from "./queries";
import { SalePills, STATUSES, statusOf } from "./sale-row";

interface Props {
  page: Page;
  booking: Booking;
  isOver: boolean;
  onClose(): void;
}

function consequences({ status, order }: Booking, { paymentsActive }: Page): string {
  if (status === "held") return "They can no longer pay for it.";
  if (order && !paymentsActive)
    return "Payments aren't connected, so you will have to refund them in Razorpay yourself.";
  const refund = order ? ` and ${formatMoney(order)} back` : "";
  return `They get an e-mail${refund}.`;
}

export function BookingSheet({ page, booking, isOver, onClose }: Props): ReactNode {
  const cancel = useCancelBooking(page.id, booking.id);
  const sync = usePageSync(page.id);
  const [staysOffered, setStaysOffered] = useState(true);
  const { order, blockId, slotStart } = booking;
  const block = page.blocks.find(({ id }) => id === blockId);
  const offered = block?.type === "booking" ? block.config.slots : [];

  /** Gives the way to undo it. */
  function withdrawTime(): () => void {
    const config = { slots: offered.filter((slot) => slot !== slotStart) };
    return sync.edit({ kind: "changeBlock", blockId, changes: { config } });
  }

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: "Cancel this booking?",
      message: consequences(booking, page),
      confirmLabel: "Cancel it",
      cancelLabel: "Keep it",
      danger: true,
    });
    if (agreed) cancel.mutate(undefined, { onError: staysOffered ? undefined : withdrawTime() });
  }

  return (
    <Sheet
      open
      title={booking.title}
      onRequestClose={onClose}
      footer={
        !isOver &&
        booking.status !== "cancelled" && (
          <>
            {offered.includes(slotStart) && (
              <Checkbox
                label="Offer this time again afterwards"
                checked={staysOffered}
                onChange={setStaysOffered}
              />
            )}
            <Button
              variant="danger"
              label="Cancel booking"
              loading={cancel.isPending}
              onPress={() => void askToCancel()}
            />
          </>
        )
      }
    >
      <SalePills sale={booking} />
      <Facts
        name="Booking"
        facts={[
          { label: "When", value: formatBookedTime(booking, page.timeZone) },
          { label: "Name", value: booking.name },
          { label: "E-mail", value: booking.email, kind: "email" },
          {
            label: "Payment",
            value: order ? `${formatMoney(order)} · ${STATUSES[statusOf(order)].label}` : "Free",
          },
        ]}
      />
    </Sheet>
  );
}
