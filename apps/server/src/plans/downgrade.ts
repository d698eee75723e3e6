import type { Queries } from "@fingerpost/database/connection";
import { pages } from "@fingerpost/database/schema/pages";
import { planNotices } from "@fingerpost/database/schema/plans";
import { downgradeNotice } from "@fingerpost/rules/downgrade-notice";
import { type PlanId, PLANS } from "@fingerpost/rules/plans";
import { eq } from "drizzle-orm";

import type { UserRow } from "../accounts/users";
import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { findPages, loadPage } from "../pages/load";
import { raiseVersion } from "../pages/versions";
import { recentViews } from "../stats/recent-views";

/**
 * Unpublishes the least visited pages past the new limit, and tells the owner what changed. Blocks
 * and design choices past it are left stored: the rules of visibility keep them off the page.
 */
export async function downgrade(
  context: Context,
  transaction: Queries,
  account: UserRow,
  plan: PlanId,
): Promise<void> {
  const owned = await findPages(context, eq(pages.ownerId, account.id), transaction);
  const live = owned.filter((page) => page.status === "published");
  const trends = await recentViews(transaction, live, context.now());
  const viewsOf = ({ id }: { id: string }): number =>
    (trends.get(id) ?? []).reduce((sum, views) => sum + views, 0);
  const unpublished = live.sort((a, b) => viewsOf(b) - viewsOf(a)).splice(PLANS[plan].pages);

  for (const { id } of unpublished) {
    await raiseVersion(transaction, { pageId: id }, { status: "unpublished" });
  }
  const kept = [];
  for (const { id } of live) kept.push((await loadPage(context, id, transaction)) ?? []);

  const notice = downgradeNotice(
    { from: account.plan, to: plan, unpublished, kept: kept.flat() },
    context.now(),
  );
  await transaction.insert(planNotices).values({ userId: account.id, ...notice });
  await queueMail(transaction, { to: account.email, subject: notice.title, text: notice.text });
}
