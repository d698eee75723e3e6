import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { NewPage } from "@fingerpost/contract/routes/pages";
import { pages } from "@fingerpost/database/schema/pages";
import { DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import type { Page } from "@fingerpost/rules/page";
import { publishRefusal } from "@fingerpost/rules/visibility";
import { and, eq, ne } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { enforcePlan } from "../http/plan-limits";
import { pageFor } from "./load";
import { pageRefusal } from "./room";
import { claimSlug } from "./slugs";
import { lockPage, raiseVersion } from "./versions";

export function createPage(context: Context, ownerId: string, fields: NewPage): Promise<Page> {
  const now = context.now();
  const row = {
    ...DEFAULT_DESIGN,
    ...fields,
    id: randomUUID(),
    ownerId,
    timeZone: fields.timeZone ?? "UTC",
    stamps: { created: now.getTime() },
    updatedAt: now,
  };
  return context.db.transaction(async (transaction) => {
    const refusal = await pageRefusal(transaction, ownerId, now);
    // A taken slug is named first: no plan would make it free.
    await claimSlug(transaction, row, now, () => transaction.insert(pages).values(row));
    enforcePlan(refusal);
    return pageFor(context, { pageId: row.id, role: "owner" }, transaction);
  });
}

export async function publishPage(context: Context, member: Member): Promise<Page> {
  const { pageId, ownerId } = member;
  const now = context.now();
  await context.db.transaction(async (transaction) => {
    const othersLive = and(eq(pages.status, "published"), ne(pages.id, pageId));
    enforcePlan(await pageRefusal(transaction, ownerId, now, othersLive), member);
    const row = await lockPage(transaction, pageId);
    if (row.takenDownAt) {
      throw new ApiError(403, "taken_down", "This page was taken down and can't be published");
    }
    const refusal = publishRefusal(await pageFor(context, member, transaction), now);
    if (refusal) throw new ApiError(400, "nothing_to_publish", refusal);
    if (row.status === "published") return;
    await raiseVersion(transaction, { pageId }, { status: "published", publishedAt: now });
  });
  return pageFor(context, member);
}

export async function unpublishPage(context: Context, member: Member): Promise<Page> {
  const { pageId } = member;
  await context.db.transaction(async (transaction) => {
    const { status } = await lockPage(transaction, pageId);
    if (status === "published")
      await raiseVersion(transaction, { pageId }, { status: "unpublished" });
  });
  return pageFor(context, member);
}

export async function markShared(context: Context, member: Member): Promise<Page> {
  await raiseVersion(context.db, { pageId: member.pageId }, { wasShared: true });
  return pageFor(context, member);
}
