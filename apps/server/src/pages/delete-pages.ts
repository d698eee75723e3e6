import type { Queries } from "@fingerpost/database/connection";
import { pages } from "@fingerpost/database/schema/pages";

import type { Context } from "../context";
import { releasePicturesOf } from "../media/clear";
import { cancelUpcomingBookings } from "../selling/cancel-bookings";
import { closeOpenOrders } from "../selling/closing";
import { holdSlugs } from "./slugs";
import { isChosen, lockPages, type PageChoice } from "./versions";

/** Foreign keys take the pages' other rows with them. */
export async function removePages(
  context: Context,
  transaction: Queries,
  choice: PageChoice,
): Promise<void> {
  const [first, ...others] = await lockPages(transaction, isChosen(choice));
  if (!first) return;
  await cancelUpcomingBookings(context, transaction, choice);
  await holdSlugs(transaction, [first, ...others], context.now());
  await releasePicturesOf(transaction, first.ownerId, isChosen(choice));
  await transaction.delete(pages).where(isChosen(choice));
}

export async function deletePage(context: Context, pageId: string): Promise<void> {
  await closeOpenOrders(context, { pageId });
  await context.db.transaction((transaction) => removePages(context, transaction, { pageId }));
}
