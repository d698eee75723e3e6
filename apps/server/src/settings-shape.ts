import type * as z from "zod";

/** The checked values of a subject's settings. */
export type SettingsOf<Shape extends z.ZodRawShape> = [keyof Shape] extends [never]
  ? unknown
  : z.output<z.ZodObject<Shape>>;
