import { designFeatures } from "@fingerpost/rules/design/choices";
import { changedPage } from "@fingerpost/rules/edits";
import type { Page, PageChanges } from "@fingerpost/rules/page";
import { editTime } from "@fingerpost/rules/stamps";
import { localDay } from "@fingerpost/rules/stats/days";

import type { Context } from "../context";
import { type Member, requireRight } from "../http/guard";
import { requireFeature } from "../http/plan-limits";
import { requireStoredPictures } from "../media/require-stored";
import { turnBackTo } from "../stats/turn-back";
import { pageFor } from "./load";
import { checklistOf } from "./rows";
import { claimSlug, holdSlugs } from "./slugs";
import { lockPage, raiseVersion } from "./versions";

export async function changePage(
  context: Context,
  member: Member,
  { updatedAt, ...changes }: PageChanges & { updatedAt?: string },
): Promise<Page> {
  if (changes.slug || changes.timeZone) requireRight(member, "manage");
  for (const { feature } of designFeatures(changes)) requireFeature(member, feature);

  await context.db.transaction(async (transaction) => {
    const row = await lockPage(transaction, member.pageId);
    const now = context.now();
    const before = { ...row, checklist: checklistOf(row) };
    const after = changedPage(before, changes, editTime(updatedAt, now, [row]));
    if (after === before) return;
    await requireStoredPictures(transaction, { before, after }, now);
    const today = localDay(now, after.timeZone);
    if (today < localDay(now, row.timeZone)) await turnBackTo(transaction, row.id, today);

    const { checklist, ...fields } = after;
    const values = { ...fields, hadPhoto: checklist.photo, updatedAt: new Date(after.updatedAt) };
    const save = (): Promise<void> => raiseVersion(transaction, { pageId: row.id }, values);
    if (after.slug === row.slug) return save();
    await claimSlug(transaction, after, now, save);
    await holdSlugs(transaction, [row], now);
  });
  return pageFor(context, member);
}
