import type { Booking, Order } from "@fingerpost/rules/selling";
import { Card, Pill, Row, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

export const STATUSES = {
  created: { label: "Pending", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  refunded: { label: "Refunded", tone: "neutral" },
  refunding: { label: "Being refunded", tone: "warning" },
  held: { label: "Held", tone: "warning" },
  confirmed: { label: "Confirmed", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
} as const;

export function statusOf(sale: Order | Booking): keyof typeof STATUSES {
  return sale.status === "paid" && sale.refundDue ? "refunding" : sale.status;
}

export function SalePills({ sale }: { sale: Order | Booking }): ReactNode {
  const isTest = "order" in sale ? sale.order?.isTest : sale.isTest;
  return (
    <Row gap="xs">
      {isTest && <Pill label="Test" />}
      <Pill dot {...STATUSES[statusOf(sale)]} />
    </Row>
  );
}

interface Props {
  sale: Order | Booking;
  title: string;
  amount: string;
  who: string;
  detail: string;
  onPress(): void;
}

export function SaleRow({ sale, title, amount, who, detail, onPress }: Props): ReactNode {
  return (
    <Card gap="xs" onPress={onPress} testID="sale">
      <Row gap="sm">
        <Text variant="label" lines={1} grow>
          {title}
        </Text>
        <Text variant="label">{amount}</Text>
      </Row>
      <Row gap="sm">
        <Text variant="caption" tone="muted" lines={1} grow>
          {who} · {detail}
        </Text>
        <SalePills sale={sale} />
      </Row>
    </Card>
  );
}
