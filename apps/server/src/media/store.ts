import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { Picture } from "@fingerpost/contract/routes/media";
import type { Queries } from "@fingerpost/database/connection";
import { pictureFiles, pictures } from "@fingerpost/database/schema/media";
import {
  MAX_STORED_PICTURE_BYTES,
  PICTURE_REFUSALS,
  pictureUrl,
  type Size,
} from "@fingerpost/rules/media";
import { HOUR_MS } from "@fingerpost/rules/time";
import { and, eq, sum } from "drizzle-orm";

import type { Caller } from "../accounts/authenticate";
import { defineLimit } from "../http/account-limits";
import type { Context } from "../context";
import { requireMember } from "../http/guard";
import { invalid } from "../http/refusals";
import { lockAccount } from "../pages/versions";
import { type Encoded, encodePicture } from "./encode";
import type { Upload } from "./receive";

interface Claim {
  id: string;
  ownerId: string;
  pageId: string | undefined;
  wantedAt: Date;
}

const uploads = defineLimit("uploads", 1000, HOUR_MS);

/** A resent upload gets the picture that is stored, which is then kept as if it were new. */
async function renew(transaction: Queries, { id, ownerId, wantedAt }: Claim): Promise<Size> {
  const [stored] = await transaction
    .update(pictures)
    .set({ wantedAt })
    .where(and(eq(pictures.id, id), eq(pictures.ownerId, ownerId)))
    .returning({ width: pictures.width, height: pictures.height });
  if (!stored) throw new ApiError(409, "id_in_use", "Another picture has that id");
  return stored;
}

async function keep(
  transaction: Queries,
  claim: Claim,
  { files, ...size }: Encoded,
): Promise<Size> {
  // An account's uploads take turns, so that together they can't pass its limit.
  await lockAccount(transaction, claim.ownerId);

  const storedBytes = files.reduce((total, { content }) => total + content.length, 0);
  const [added] = await transaction
    .insert(pictures)
    .values({ ...claim, ...size, storedBytes })
    .onConflictDoNothing()
    .returning({ id: pictures.id });
  if (!added) return renew(transaction, claim);

  const [used] = await transaction
    .select({ bytes: sum(pictures.storedBytes) })
    .from(pictures)
    .where(eq(pictures.ownerId, claim.ownerId));
  if (Number(used?.bytes) > MAX_STORED_PICTURE_BYTES) {
    throw invalid("file", PICTURE_REFUSALS.storageFull);
  }
  await transaction
    .insert(pictureFiles)
    .values(files.map(({ width, content }) => ({ pictureId: claim.id, width, content })));
  return size;
}

export async function storePicture(
  context: Context,
  caller: Caller,
  { file, id = randomUUID(), pageId }: Upload,
): Promise<Picture> {
  const member = pageId ? await requireMember(context, caller, pageId, "edit") : undefined;
  await uploads.spend(context, caller.userId);
  const encoded = await encodePicture(file);
  const claim = { id, ownerId: member?.ownerId ?? caller.userId, pageId, wantedAt: context.now() };
  const size = await context.db.transaction((transaction) => keep(transaction, claim, encoded));
  return { url: pictureUrl(id, size), ...size };
}
