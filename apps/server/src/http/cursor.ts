import { idSchema } from "@fingerpost/rules/ids";
import { instantSchema } from "@fingerpost/rules/time";
import * as z from "zod";

import { invalid } from "./refusals";

const PAGE_SIZE = 50;

/** One row more than a page, which tells whether another page follows. */
export const ROWS_TO_READ = PAGE_SIZE + 1;

const positionSchema = z.tuple([instantSchema, idSchema]);

/** The time and the id of a row, in a list that is ordered by the two. */
export type Position = z.output<typeof positionSchema>;

export function readCursor(cursor: string | undefined): Position | undefined {
  if (!cursor) return undefined;
  const { data } = positionSchema.safeParse(cursor.split("_"));
  if (!data) throw invalid("cursor", "Use a cursor from an earlier answer");
  return data;
}

export function onePage<Row>(
  read: Row[],
  positionOf: (row: Row) => Position,
): [rows: Row[], nextCursor: string | null] {
  const last = read.length > PAGE_SIZE ? read[PAGE_SIZE - 1] : undefined;
  return [read.slice(0, PAGE_SIZE), last ? positionOf(last).join("_") : null];
}
