import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** The driver's own error. Drizzle's wrapper quotes the query's values, so it is never logged. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function breaksConstraint(error: unknown, constraint: string): boolean {
  const cause = driverError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraint;
}

/** Whether trying again may work: PostgreSQL is down or out of connections, or it broke a deadlock. */
export function isDatabaseBusy(error: unknown): boolean {
  const { code = "", message } = driverError(error) as NodeJS.ErrnoException;
  return (
    /^(08|40P01|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /^(Connection terminated|timeout exceeded|Client has encountered)/.test(message)
  );
}
