import { formatMoney } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import type { Booking } from "@fingerpost/rules/selling";
import { formatBookedTime } from "@fingerpost/rules/slots";
import { Button, confirm, Sheet } from "@fingerpost/ui";
import type { ReactNode } from "react";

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
  if (status === "held") return "The time is free again, and they can no longer pay for it.";
  if (order && !paymentsActive)
    return "Payments aren't connected, so you will have to refund them in Razorpay yourself.";
  const refund = order ? ` and ${formatMoney(order)} back` : "";
  return `The time is free again. They get an e-mail${refund}.`;
}

export function BookingSheet({ page, booking, isOver, onClose }: Props): ReactNode {
  const cancel = useCancelBooking(page.id, booking.id);
  const { order } = booking;

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: "Cancel this booking?",
      message: consequences(booking, page),
      confirmLabel: "Cancel it",
      cancelLabel: "Keep it",
      danger: true,
    });
    if (agreed) cancel.mutate();
  }

  return (
    <Sheet
      open
      title={booking.title}
      onRequestClose={onClose}
      footer={
        !isOver &&
        booking.status !== "cancelled" && (
          <Button
            variant="danger"
            label="Cancel booking"
            loading={cancel.isPending}
            onPress={() => void askToCancel()}
          />
        )
      }
    >
      <SalePills sale={booking} />
      <Facts
        name="Booking"
        facts={[
          { label: "When", value: formatBookedTime(booking, page.timeZone) },
          { label: "Name", value: booking.name },
          { label: "E-mail", value: booking.email },
          {
            label: "Payment",
            value: order ? `${formatMoney(order)} · ${STATUSES[statusOf(order)].label}` : "Free",
          },
        ]}
      />
    </Sheet>
  );
}
