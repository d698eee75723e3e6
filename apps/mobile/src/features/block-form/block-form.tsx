import type { BlockContent, BlockType } from "@fingerpost/rules/block-types";
import type { Block, Page } from "@fingerpost/rules/page";
import { Banner, Button } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { type FieldValues, useForm } from "react-hook-form";

import { BlockDraft } from "./block-draft";
import { kindOf } from "./block-kinds";
import { FormSheet } from "./form-sheet";
import { type Schedule, ScheduleFields, scheduleOf, useScheduleForm } from "./schedule-fields";

export type FilledBlock = BlockContent & Schedule;

interface Props {
  page: Page;
  type: BlockType;
  values: FieldValues;
  /** The block as it was when the form opened. A new one has none, but an `index` to land at. */
  block?: Block;
  index?: number;
  onSave(filled: FilledBlock): void;
  onClose(): void;
  onBack?: () => void;
  onDelete?: () => void;
  onPasteList?: (text: string) => void;
}

export function BlockForm({ page, type, values, block, index, ...on }: Props): ReactNode {
  const { name, schema, Fields } = kindOf(type);
  // The schema's output is read on saving, so the form holds typed values throughout.
  const resolver = zodResolver(schema, undefined, { raw: true });
  const form = useForm({ resolver, defaultValues: values });
  const schedule = useScheduleForm(block);
  const states = [form.formState, schedule.formState];
  const faults = states.flatMap(({ errors }) => Object.keys(errors));
  const isGone = block && !page.blocks.some(({ id }) => id === block.id);

  function save(then?: () => void): void {
    void form.handleSubmit((typed) =>
      schedule.handleSubmit((times) => {
        const content = { type, config: schema.parse(typed) } as BlockContent;
        on.onSave({ ...content, ...scheduleOf(times) });
        then?.();
      })(),
    )();
  }

  return (
    <FormSheet
      title={`${block ? "Edit" : "New"} ${name.toLowerCase()}`}
      isDirty={states.map(({ isDirty }) => isDirty).includes(true)}
      problem={faults.length > 0 ? "Check the fields marked above." : undefined}
      previewOf={page.id}
      onSave={save}
      onClose={on.onClose}
      onBack={on.onBack}
    >
      <BlockDraft form={form} page={page} type={type} block={block} index={index} />
      {isGone && (
        <Banner tone="warning" message="This block was just deleted. Saving brings it back." />
      )}
      <Fields form={form} page={page} isNew={!block} onPasteList={on.onPasteList} />
      <ScheduleFields form={schedule} timeZone={page.timeZone} />
      {on.onDelete && !isGone && (
        <Button label="Delete block" icon="trash-2" variant="danger" onPress={on.onDelete} />
      )}
    </FormSheet>
  );
}
