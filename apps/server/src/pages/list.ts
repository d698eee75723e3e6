import type { PageSummary } from "@fingerpost/contract/routes/pages";
import { pages } from "@fingerpost/database/schema/pages";
import { memberships } from "@fingerpost/database/schema/team";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Context } from "../context";
import { recentViews } from "../stats/recent-views";
import { findPages } from "./load";

export async function listPages(context: Context, userId: string): Promise<PageSummary[]> {
  const shared = await context.db
    .select({ pageId: memberships.pageId, role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, "active")));
  const roles = new Map(shared.map(({ pageId, role }) => [pageId, role]));
  const found = await findPages(
    context,
    sql`${eq(pages.ownerId, userId)} or ${inArray(pages.id, [...roles.keys()])}`,
  );
  const trends = await recentViews(context.db, found, context.now());

  return found.map((page) => {
    const trend = trends.get(page.id) ?? [];
    const role = page.ownerId === userId ? "owner" : (roles.get(page.id) ?? "editor");
    return { ...page, role, trend, viewsToday: trend.at(-1) ?? 0 };
  });
}
