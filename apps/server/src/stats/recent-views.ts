import type { Context } from "../context";

/** Each page's views on its last days, oldest first and ending with its own today. */
export async function recentViews(
  _context: Context,
  _pages: { id: string; timeZone: string }[],
): Promise<Map<string, number[]>> {
  return new Map();
}
