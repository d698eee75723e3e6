import { type Column, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, but the list is one parameter, so it can be of any length. */
export function isAnyOf(column: Column, values: (string | null)[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)])})`;
}
