import { replaceEqualDeep } from "@tanstack/react-query";
import type { FieldValues } from "react-hook-form";
import type * as z from "zod";

/**
 * The keys that the form changed, with null for one that was cleared. Sending no others keeps what
 * a colleague changed while the form was open.
 */
export function changedKeys<Values extends FieldValues>(
  opened: Values,
  saved: Values,
): Partial<Values> {
  const changed = Object.keys({ ...opened, ...saved }).flatMap((key) => {
    const [before, after] = [opened[key] ?? null, saved[key] ?? null];
    return replaceEqualDeep(before, after) === before ? [] : [[key, after]];
  });
  return Object.fromEntries(changed);
}

/** Half-typed values made whole for the preview, with `fallback` for those that don't pass yet. */
export function passingValues<Output>(
  schema: z.ZodType<Output>,
  values: FieldValues,
  fallback: FieldValues,
): Output | undefined {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const failing = error.issues.map(({ path }) => String(path[0]));
  const patch = Object.fromEntries(failing.map((key) => [key, fallback[key]]));
  return schema.safeParse({ ...values, ...patch }).data;
}
