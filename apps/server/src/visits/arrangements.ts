import { hash } from "node:crypto";

import type { Context } from "../context";

/** The id of one visible order of a page, the same in every process. */
export async function recordArrangement(
  _context: Context,
  pageId: string,
  blockIds: string[],
): Promise<string> {
  return hash("sha256", [pageId, ...blockIds].join(), "base64url").slice(0, 12);
}
