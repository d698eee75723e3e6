import { pictureFiles, pictures } from "@fingerpost/database/schema/media";
import { pages } from "@fingerpost/database/schema/pages";
import { pictureId, pictureSize, type PictureWidth } from "@fingerpost/rules/media";
import { and, eq, isNull, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { createBatcher } from "../batcher";
import { type Context, perServer } from "../context";

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** Asked on every request, so that no process goes on serving what was deleted or taken down. */
const stampOf = perServer(({ db }) => {
  const query = db
    .select({ id: pictures.id, wantedAt: pictures.wantedAt })
    .from(pictures)
    .leftJoin(pages, eq(pages.id, pictures.pageId))
    .where(and(sql`${pictures.id} = any(${sql.placeholder("ids")})`, isNull(pages.takenDownAt)))
    .prepare("served_pictures");
  return createBatcher(async (ids: string[]) => {
    const rows = await query.execute({ ids: [...new Set(ids)] });
    const byId = new Map(rows.map(({ id, wantedAt }) => [id, wantedAt.getTime()]));
    return ids.map((id) => byId.get(id));
  });
});

const filesOf = perServer(({ db }) => {
  const query = db
    .select({ content: pictureFiles.content })
    .from(pictureFiles)
    .where(
      and(
        eq(pictureFiles.pictureId, sql.placeholder("id")),
        eq(pictureFiles.width, sql.placeholder("width")),
      ),
    )
    .prepare("picture_file");
  return new LRUCache<string, Buffer, { id: string; width: number }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (content) => content.length,
    // A file that is pushed out while it is being read still reaches those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: file }) => (await query.execute(file))[0]?.content,
  });
});

/** The picture at an address as WebP, at that width or at its own if that is less. */
export async function readPicture(
  context: Context,
  url: string,
  wanted: PictureWidth,
): Promise<Buffer | undefined> {
  const id = pictureId(url);
  const stamp = id && (await stampOf(context)(id));
  if (!stamp) return undefined;
  const width = Math.min(wanted, pictureSize(url).width);
  // Devices choose ids, so a deleted picture's can come back with other content.
  return filesOf(context).fetch(`${id} ${stamp} ${width}`, { context: { id, width } });
}
