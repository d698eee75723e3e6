import { customType, type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Text that is only a key. Comparing bytes is several times faster than comparing by language. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
