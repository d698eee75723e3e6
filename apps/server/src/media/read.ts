import { pictureFiles } from "@fingerpost/database/schema/media";
import { pictureId, pictureSize, type PictureWidth } from "@fingerpost/rules/media";
import { and, eq, sql } from "drizzle-orm";

import { type Context, perServer } from "../context";

const fileQuery = perServer(({ db }) =>
  db
    .select({ content: pictureFiles.content })
    .from(pictureFiles)
    .where(
      and(
        eq(pictureFiles.pictureId, sql.placeholder("id")),
        eq(pictureFiles.width, sql.placeholder("width")),
      ),
    )
    .prepare("picture_file"),
);

/** The picture at an address as WebP, at that width or at its own if that is less. */
export async function readPicture(
  context: Context,
  url: string,
  width: PictureWidth,
): Promise<Buffer | null> {
  const id = pictureId(url);
  if (!id) return null;
  const [file] = await fileQuery(context).execute({
    id,
    width: Math.min(width, pictureSize(url).width),
  });
  return file?.content ?? null;
}
