import type { BlockConfig, BLOCKS, BlockType } from "@fingerpost/rules/block-types";
import type { Page } from "@fingerpost/rules/page";
import type { IconName } from "@fingerpost/ui";
import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type * as z from "zod";

/** What a type's form holds, unless it types its values differently from how they are stored. */
export type TypedConfig<Type extends BlockType> = z.input<(typeof BLOCKS)[Type]["schema"]>;

/** A line of the add-block picker. */
export interface Offer {
  name: string;
  icon: IconName;
  line: string;
}

export interface Preset<Values> extends Offer {
  values(): Values;
}

export interface FieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  page: Page;
  isNew: boolean;
  /** Leaves a new block's form for the one that makes a link of each line. */
  onPasteList?: (text: string) => void;
}

/** All that the app needs to offer, list and edit one type of block. */
export interface BlockKind<
  Type extends BlockType,
  Values extends FieldValues = FieldValues,
> extends Offer {
  /** Turns the form's values into a config, by way of the schema that the server uses. */
  schema: z.ZodType<BlockConfig<Type>, Values>;
  values(config: BlockConfig<Type>): Values;
  /** The values of a new block, or several to choose from. */
  start: ((page: Page) => Values) | Preset<Values>[];
  /** What the preview shows in place of values that don't pass yet. */
  unfinished?: Partial<Values>;
  /** The second line of the block's row, until it has taps to show. */
  summary(config: BlockConfig<Type>, page: Page): string;
  /** Stays on the row in front of the taps. */
  price?(config: BlockConfig<Type>): string | null;
  Fields(props: FieldsProps<Values>): ReactNode;
}

/** Checks that the parts agree on `Values`, which the frame then only passes between them. */
export function defineKind<Type extends BlockType, Values extends FieldValues = TypedConfig<Type>>(
  kind: BlockKind<Type, Values>,
): BlockKind<Type> {
  return kind as unknown as BlockKind<Type>;
}
