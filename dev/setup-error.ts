/** Something the developer has to put right. Its message says what, so no stack is shown. */
export class SetupError extends Error {}

export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
