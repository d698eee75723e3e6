import { hasRight } from "@fingerpost/rules/rights";
import { EmptyState, Screen, Segmented, Stack } from "@fingerpost/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { LIST_SKELETON } from "../../lib/paged-list";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { BookingList } from "./booking-list";
import { ExportOrders } from "./export-orders";
import { OrderList } from "./order-list";

const LISTS = [
  { value: "orders", label: "Orders" },
  { value: "upcoming", label: "Bookings" },
  { value: "past", label: "Past" },
] as const;

export function SalesScreen(): ReactNode {
  const pageId = usePageId();
  const userId = useUser().id;
  const query = usePage(pageId);
  const mayManage = query.data && hasRight(query.data, userId, "manage");
  const { list } = useLocalSearchParams<{ list?: string }>();
  const shown = LISTS.find(({ value }) => value === list)?.value ?? "orders";

  return (
    <Screen
      title="Sales"
      subtitle={query.data?.title}
      scroll={false}
      actions={query.data && mayManage && <ExportOrders page={query.data} />}
      onBack={() => goBack(`/pages/${pageId}/settings`)}
    >
      <QueryView query={query} skeleton={LIST_SKELETON}>
        {(page) =>
          mayManage ? (
            <>
              <Stack paddingX="lg" paddingY="xs">
                <Segmented
                  label="Show"
                  options={LISTS}
                  value={shown}
                  onChange={(value) => router.setParams({ list: value })}
                />
              </Stack>
              {shown === "orders" ? (
                <OrderList page={page} />
              ) : (
                <BookingList key={shown} page={page} when={shown} />
              )}
            </>
          ) : (
            <EmptyState
              icon="lock"
              tone="neutral"
              title="Sales are for owners"
              message="Ask the page's owner about its orders and bookings."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
