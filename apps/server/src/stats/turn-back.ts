import type { Queries } from "@fingerpost/database/connection";
import { sql } from "drizzle-orm";

/**
 * For a page whose new time zone is still on an earlier date. What was counted under a later one
 * happened today in that zone, and no range would show it until tomorrow.
 */
export async function turnBackTo(
  transaction: Queries,
  pageId: string,
  today: string,
): Promise<void> {
  // Unlike an edit's lock, this one waits for the visits that are being counted.
  await transaction.execute(sql`select from pages where id = ${pageId} for update`);
  await transaction.execute(sql`
    with ahead as (
      delete from totals where page_id = ${pageId} and day > ${today} returning *
    ),
    redated_moves as (
      update moves set day = ${today} where page_id = ${pageId} and day > ${today}
    ),
    redated_visitors as (
      update visitors set day = ${today}
      where day > ${today} and arrangement in (select id from arrangements where page_id = ${pageId})
    )
    insert into totals as old (page_id, metric, subject, day, detail, count)
    select page_id, metric, subject, ${today}, detail, sum(count) from ahead
    group by page_id, metric, subject, detail
    on conflict (page_id, metric, subject, day, detail) do update set count = old.count + excluded.count`);
}
