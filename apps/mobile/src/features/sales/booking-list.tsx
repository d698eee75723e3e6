import { formatPrice } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import { formatSlot } from "@fingerpost/rules/slots";
import { EmptyState } from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { PagedList } from "../../lib/paged-list";
import { serverNow } from "../../lib/server-clock";
import { BookingSheet } from "./booking-sheet";
import { useBookings } from "./queries";
import { SaleRow } from "./sale-row";

export function BookingList({ page, when }: { page: Page; when: "upcoming" | "past" }): ReactNode {
  const bookings = useBookings(page.id, when);
  const [openId, setOpenId] = useState<string>();
  const opened = bookings.data?.find(({ id }) => id === openId);
  const block = page.blocks.find(({ type }) => type === "booking")?.id ?? "booking";
  const empty = (
    <EmptyState
      icon="calendar"
      title={`No ${when} bookings`}
      message="Times that people book on your page show here."
      action={{
        label: "Offer times",
        onPress: () => router.dismissTo(`/pages/${page.id}?block=${block}`),
      }}
    />
  );

  return (
    <>
      <PagedList query={bookings} empty={empty}>
        {(booking) => (
          <SaleRow
            sale={booking}
            title={formatSlot(booking.slotStart, page.timeZone, serverNow())}
            amount={formatPrice(booking.order)}
            who={booking.name}
            detail={booking.title}
            onPress={() => setOpenId(booking.id)}
          />
        )}
      </PagedList>
      {opened && (
        <BookingSheet
          page={page}
          booking={opened}
          isOver={when === "past"}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
