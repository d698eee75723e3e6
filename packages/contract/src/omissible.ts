import * as z from "zod";

/** An empty value, as in `?blockId=&cursor=`, means the same as none. */
export function omissible(
  schema: z.ZodString,
): z.ZodOptional<z.ZodType<string | undefined, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => text || undefined)
    .pipe(schema.optional())
    .optional();
}
