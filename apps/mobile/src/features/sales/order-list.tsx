import { fullTime, shortTime } from "@fingerpost/rules/arrival-times";
import { takesPayment } from "@fingerpost/rules/block-types";
import { formatMoney } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import { EmptyState, Sheet, Text } from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Facts } from "../../lib/facts";
import { PagedList } from "../../lib/paged-list";
import { serverNow } from "../../lib/server-clock";
import { useUser } from "../../lib/session";
import { useOrders } from "./queries";
import { SalePills, SaleRow } from "./sale-row";

function nextStep(page: Page, userId: string): { label: string; onPress(): void } {
  if (!page.paymentsActive && page.ownerId === userId) {
    return { label: "Connect payments", onPress: () => router.push("/payments") };
  }
  return page.blocks.some(takesPayment)
    ? { label: "Share your page", onPress: () => router.push(`/pages/${page.id}/share`) }
    : {
        label: "Add a product",
        onPress: () => router.dismissTo(`/pages/${page.id}?block=product`),
      };
}

export function OrderList({ page }: { page: Page }): ReactNode {
  const orders = useOrders(page.id);
  const [openId, setOpenId] = useState<string>();
  const opened = orders.data?.find(({ id }) => id === openId);
  const empty = (
    <EmptyState
      icon="receipt"
      title="No orders yet"
      message="Payments for products, paid links, tips and bookings show here."
      action={nextStep(page, useUser().id)}
    />
  );

  return (
    <>
      <PagedList query={orders} empty={empty}>
        {(order) => (
          <SaleRow
            sale={order}
            title={order.name}
            amount={formatMoney(order)}
            who={order.buyerEmail}
            detail={shortTime(order.createdAt, serverNow(), page.timeZone)}
            onPress={() => setOpenId(order.id)}
          />
        )}
      </PagedList>
      {opened && (
        <Sheet open title={opened.name} onRequestClose={() => setOpenId(undefined)}>
          <SalePills sale={opened} />
          <Facts
            name="Order"
            facts={[
              { label: "Amount", value: formatMoney(opened) },
              { label: "Buyer", value: opened.buyerEmail, kind: "email" },
              { label: "Ordered", value: fullTime(opened.createdAt, page.timeZone) },
              { label: "Payment link in Razorpay", value: opened.providerOrderId },
            ]}
          />
          {opened.status === "paid" && (
            <Text variant="caption" tone="muted">
              A refund that you make in Razorpay shows here too.
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
