import { Button, Sheet, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { SubmitContext } from "./controlled-fields";

interface Props {
  title: string;
  isDirty: boolean;
  saveLabel?: string;
  /** Shown above Save, since the field at fault may be scrolled out of sight. */
  problem?: string;
  preview?: ReactNode;
  onSave(): void;
  onClose(): void;
  onBack?: () => void;
  children: ReactNode;
}

/** A sheet with a Save button, which asks before it lets typing go. */
export function FormSheet({
  title,
  isDirty,
  saveLabel = "Save",
  problem,
  preview,
  onSave,
  onClose,
  onBack,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      open
      besidePreview
      title={title}
      unsaved={isDirty}
      onRequestClose={onClose}
      onBack={onBack}
      footer={
        <>
          {!!problem && (
            <Text variant="caption" tone="danger" align="center">
              {problem}
            </Text>
          )}
          <Button label={saveLabel} onPress={onSave} />
        </>
      }
    >
      {preview}
      <SubmitContext value={onSave}>{children}</SubmitContext>
    </Sheet>
  );
}
