import type * as z from "zod";

export interface BlockDefinition<Schema extends z.ZodType, Shown = z.output<Schema>> {
  /** Checks and normalises the config. An optional key is nullish, since null clears it. */
  schema: Schema;
  /** What lists and stats call the block. */
  title(config: z.output<Schema>): string;
  /** Whether a visitor can tap it. */
  tappable(config: z.output<Schema>): boolean;
  /** The part of the config that visitors may see. */
  shown(config: z.output<Schema>): Shown;
  /** Whether it shows only while the owner's payment account is active. */
  takesPayment?(config: z.output<Schema>): boolean;
  /** Whether it counts toward the plan's selling limit. */
  forSale?: boolean;
}

export function defineBlock<Schema extends z.ZodType, Shown>(
  definition: BlockDefinition<Schema, Shown>,
): BlockDefinition<Schema, Shown> {
  return definition;
}
