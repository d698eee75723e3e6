/** A reason not to start that the operator can mend. Its message is printed without a stack. */
export class StartError extends Error {}

export function databaseRefusal(url: string, error: unknown): StartError {
  const { message, code } = error as NodeJS.ErrnoException;
  const address = url.replace(/\/\/.*@/, "//").replace(/\?.*/, "");
  return new StartError(
    `Can't use PostgreSQL at ${address} (${message || code}).\n` +
      "Start it, or set DATABASE_URL to postgres://user:password@host:port/database.",
  );
}
