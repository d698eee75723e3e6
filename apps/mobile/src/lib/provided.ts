import { type Context, use } from "react";

/** Reads a context that has no meaning without its provider. */
export function useProvided<Value>(context: Context<Value | null>, what: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${what} can't be read outside the provider.`);
  return value;
}
