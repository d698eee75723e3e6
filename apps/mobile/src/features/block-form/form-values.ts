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

const PRICE_KEYS = ["amountMinor", "amountsMinor", "currency"];

/** An amount travels with its currency, or it could merge with a colleague's other currency. */
export function changedConfig(opened: FieldValues, saved: FieldValues): FieldValues {
  const changed = changedKeys(opened, saved);
  if (!PRICE_KEYS.some((key) => key in changed)) return changed;
  const price = PRICE_KEYS.filter((key) => key in saved).map((key) => [key, saved[key] ?? null]);
  return { ...changed, ...Object.fromEntries(price) };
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
