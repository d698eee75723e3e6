import type { Queries } from "@fingerpost/database/connection";

interface Reordering {
  pageId: string;
  now: Date;
  /** The page's block ids in order, hidden ones included. */
  before: string[];
  after: string[];
  /** The blocks that were given a place. */
  placed: string[];
  /** Whether the places were dealt from an ordered list, which also names blocks that only shifted. */
  byList: boolean;
}

export async function recordMoves(_db: Queries, _reordering: Reordering): Promise<void> {}
