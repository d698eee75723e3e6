import type { TimeRange } from "@fingerpost/renderer/scene";

import type { Context } from "../context";

/** The times booked or held on a page, and when the next hold ends. */
export async function takenRanges(
  _context: Context,
  _pageId: string,
): Promise<{ taken: TimeRange[]; changesAt: Date | null }> {
  return { taken: [], changesAt: null };
}
