import { type Block, type BlockChanges, blockChangesSchema } from "@fingerpost/rules/page";
import { zoneName } from "@fingerpost/rules/zone-names";
import { Button, Stack, Text, useScrollSheetToEnd } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { FormDateTime } from "./controlled-fields";

export type Schedule = Pick<Block, "showFrom" | "showUntil">;
type ScheduleForm = UseFormReturn<BlockChanges>;

export function scheduleOf({ showFrom = null, showUntil = null }: Partial<Schedule>): Schedule {
  return { showFrom, showUntil };
}

export function useScheduleForm(block: Block | undefined): ScheduleForm {
  return useForm<BlockChanges>({
    resolver: zodResolver(blockChangesSchema),
    defaultValues: scheduleOf(block ?? {}),
    mode: "onChange",
  });
}

interface Props {
  form: ScheduleForm;
  timeZone: string;
}

export function ScheduleFields({ form, timeZone }: Props): ReactNode {
  const [isOpen, setOpen] = useState(() => form.getValues(["showFrom", "showUntil"]).some(Boolean));
  const scrollToEnd = useScrollSheetToEnd();
  const { errors, submitCount } = form.formState;
  const refusedTries = errors.showUntil ? submitCount + 1 : 0;
  useEffect(() => {
    if (refusedTries > 0) scrollToEnd();
  }, [refusedTries, scrollToEnd]);

  if (!isOpen) {
    return (
      <Button
        label="Schedule"
        icon="calendar-clock"
        variant="secondary"
        onPress={() => {
          setOpen(true);
          scrollToEnd();
        }}
      />
    );
  }
  const shared = { control: form.control, timeZone, clearable: true };
  return (
    <Stack gap="md">
      <FormDateTime {...shared} name="showFrom" label="Show from" alsoChecks="showUntil" />
      <FormDateTime {...shared} name="showUntil" label="Show until" />
      <Text variant="caption" tone="muted">
        In the page's time zone, {zoneName(timeZone)}. Leave one empty for no limit.
      </Text>
    </Stack>
  );
}
