import type { Queries } from "@fingerpost/database/connection";
import { type SQL, sql } from "drizzle-orm";

/**
 * The id of each picture that the chosen pages use, with that page's owner. It reads every part of
 * every block, deleted ones too, so a new kind of block needs nothing here and Undo loses nothing.
 */
export function usedBy(chosen: SQL): SQL {
  return sql`
    select (regexp_matches(content, '/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})', 'g'))[1]::uuid as id,
      owner_id
    from (
      select concat(avatar_url, background) as content, owner_id from pages where ${chosen}
      union all
      select config::text, owner_id from blocks join pages on pages.id = page_id where ${chosen}
    ) as contents`;
}

/** Makes the owner's pictures that a page uses that page's own, so that they are taken down with it. */
export async function tiePicturesTo(transaction: Queries, pageId: string): Promise<void> {
  await transaction.execute(sql`
    update pictures set page_id = ${pageId}
    from (${usedBy(sql`pages.id = ${pageId}`)}) as used
    where pictures.id = used.id and pictures.owner_id = used.owner_id`);
}
