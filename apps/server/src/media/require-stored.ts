import { isAnyOf } from "@fingerpost/database/conditions";
import type { Queries } from "@fingerpost/database/connection";
import { pictures } from "@fingerpost/database/schema/media";
import { pictureId, picturesIn, pictureUrl } from "@fingerpost/rules/media";

import { invalid } from "../http/refusals";

const NOT_STORED = "That picture isn't stored here. Choose it again.";

/**
 * Refuses a field whose new picture was never uploaded or has been cleared, since visitors would get
 * a broken one. The others count as wanted now, so a clearing that is under way leaves them.
 */
export async function requireStoredPictures(
  transaction: Queries,
  { before, after, path = "" }: { before?: object; after: object; path?: string },
  now: Date,
): Promise<void> {
  const present = picturesIn(before);
  for (const [field, value] of Object.entries(after)) {
    const added = picturesIn(value).filter((url) => !present.includes(url));
    if (added.length === 0) continue;
    const stored = await transaction
      .update(pictures)
      .set({ wantedAt: now })
      .where(
        isAnyOf(
          pictures.id,
          added.flatMap((url) => pictureId(url) ?? []),
        ),
      )
      .returning();
    const urls = stored.map((picture) => pictureUrl(picture.id, picture));
    if (added.some((url) => !urls.includes(url))) throw invalid(path + field, NOT_STORED);
  }
}
