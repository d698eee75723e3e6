import type { Queries } from "@fingerpost/database/connection";
import { DAY_MS } from "@fingerpost/rules/time";
import { type SQL, sql } from "drizzle-orm";

import type { Job } from "../jobs/job";
import { usedBy } from "./uses";

/** Time for a form to be saved, or for a change of picture to be undone. */
const KEPT_UNUSED_MS = 7 * DAY_MS;

/**
 * Removes the pictures of an account's pages that are about to be deleted, but for those on another
 * page that it works on. A picture that was only borrowed from another account stays.
 */
export async function releasePicturesOf(
  transaction: Queries,
  ownerId: string,
  going: SQL,
): Promise<void> {
  const otherPages = sql`not ${going} and pages.id in (
    select id from pages where owner_id = ${ownerId}
    union select page_id from memberships where user_id = ${ownerId})`;
  await transaction.execute(sql`
    delete from pictures
    where owner_id = ${ownerId}
      and (page_id in (select id from pages where ${going})
        or id in (select id from (${usedBy(going)}) as here))
      and id not in (select id from (${usedBy(otherPages)}) as elsewhere)`);
}

export const clearUnusedPictures: Job = {
  name: "clear-unused-pictures",
  schedule: "41 3 * * *",
  async run(context) {
    const now = context.now();
    // A picture whose uploader has gone passes to the account that uses it.
    await context.db.execute(sql`
      update pictures
      set wanted_at = ${now}, owner_id = coalesce(pictures.owner_id, used.owner_id)
      from (${usedBy(sql`true`)}) as used
      where pictures.id = used.id`);
    await context.db.execute(sql`
      delete from pictures
      where wanted_at < ${new Date(now.getTime() - KEPT_UNUSED_MS)}
        or (owner_id is null and wanted_at < ${now})`);
  },
};
