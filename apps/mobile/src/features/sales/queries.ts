import type { TimeRange } from "@fingerpost/renderer/scene";
import type { Page } from "@fingerpost/rules/page";
import type { Booking, Order } from "@fingerpost/rules/selling";
import { SECOND_MS } from "@fingerpost/rules/time";
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useApi } from "../../lib/api";

const WATCH_MS = 10 * SECOND_MS;

const PAGING = {
  refetchInterval: WATCH_MS,
  initialPageParam: null as string | null,
  // Buyers' details are not left in the device's storage.
  meta: { persist: false },
};

export function useOrders(id: string): UseInfiniteQueryResult<Order[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING,
    queryKey: ["sales", id, "orders"],
    queryFn: ({ pageParam: cursor }) => api.listOrders({ params: { id }, query: { cursor } }),
    getNextPageParam: (last) => last.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
  });
}

export function useBookings(
  id: string,
  when: "upcoming" | "past",
): UseInfiniteQueryResult<Booking[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING,
    queryKey: ["sales", id, when],
    queryFn: ({ pageParam: cursor }) =>
      api.listBookings({ params: { id }, query: { when, cursor } }),
    getNextPageParam: (last) => last.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.bookings),
  });
}

export function useCancelBooking(
  id: string,
  bookingId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.cancelBooking({ params: { id, bookingId } }),
    onSuccess: () => client.invalidateQueries({ queryKey: ["sales", id] }),
  });
}

/** For the preview, which leaves out taken slots as the public page does. */
export function useTakenRanges({ id, version, blocks }: Page): TimeRange[] | undefined {
  const api = useApi();
  const { data } = useQuery({
    // A booking raises the page's version. A hold lapses without that, hence the interval too.
    queryKey: ["sales", id, "taken", version],
    queryFn: () => api.getTakenTimes({ params: { id } }),
    enabled: blocks.some(({ type }) => type === "booking"),
    placeholderData: (previous) => previous,
    refetchInterval: ({ state }) => Boolean(state.data?.taken.length) && WATCH_MS,
    gcTime: WATCH_MS,
    meta: { persist: false },
  });
  return data?.taken;
}
