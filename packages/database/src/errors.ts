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

/** Whether PostgreSQL is down, restarting or out of connections, not refusing the statement. */
export function isDatabaseAway(error: unknown): boolean {
  const { code = "", message } = driverError(error) as NodeJS.ErrnoException;
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /^(Connection terminated|timeout exceeded|Client has encountered)/.test(message)
  );
}
