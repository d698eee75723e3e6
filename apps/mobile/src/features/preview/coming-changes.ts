import { blockTitle } from "@fingerpost/rules/block-types";
import { hiddenReasons, nextChangeAt, type PageContent } from "@fingerpost/rules/visibility";

export interface ComingChange {
  at: Date;
  /** "Sale appears · Early bird ends" */
  summary: string;
}

/** The next times at which the clock alone changes which blocks visitors see. */
export function comingChanges(page: PageContent, now: Date, limit: number): ComingChange[] {
  const changes: ComingChange[] = [];
  let hidden = hiddenReasons(page, now);
  for (
    let at = nextChangeAt(page, now);
    at && changes.length < limit;
    at = nextChangeAt(page, at)
  ) {
    const [before, after] = [hidden, hiddenReasons(page, at)];
    const summary = page.blocks
      .filter(({ id }) => before.has(id) !== after.has(id))
      .map((block) => `${blockTitle(block)} ${after.has(block.id) ? "ends" : "appears"}`)
      .join(" · ");
    if (summary) changes.push({ at, summary });
    hidden = after;
  }
  return changes;
}
