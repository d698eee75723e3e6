import type { BlockContent, BlockType } from "@fingerpost/rules/block-types";
import type { Block, Page } from "@fingerpost/rules/page";
import { placesAt } from "@fingerpost/rules/places";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { useBlockDraft } from "../preview/drafts";
import { kindOf } from "./block-kinds";
import { passingValues } from "./form-values";

interface Props {
  form: UseFormReturn;
  page: Page;
  type: BlockType;
  block?: Block;
  index?: number;
}

/** Feeds each keystroke to the preview, without drawing the rest of the form again. */
export function BlockDraft({ form, page, type, block, index = 0 }: Props): ReactNode {
  const { schema, unfinished } = kindOf(type);
  const [opened] = useState(() => {
    const values = form.formState.defaultValues;
    if (block) return { at: { id: block.id }, fallback: { ...values } };
    const id = randomUUID();
    const place = placesAt(page.blocks, [id], index)[id];
    return { at: { id, place }, fallback: { ...values, ...unfinished } };
  });
  const config = passingValues(schema, useWatch({ control: form.control }), opened.fallback);
  useBlockDraft(page.id, config && { ...opened.at, ...({ type, config } as BlockContent) });
  return null;
}
