import { Button, Sheet, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { DraftPreview } from "../preview/draft-preview";
import { OpenFormContext } from "./open-form";

// In a shorter window the keyboard leaves room for the preview or a field, but not both.
const PREVIEW_FROM_HEIGHT_PT = 750;

interface Props {
  title: string;
  isDirty: boolean;
  saveLabel?: string;
  /** Shown above Save, since the field at fault may be scrolled out of sight. */
  problem?: string;
  /** The id of the page whose drafts show above the fields. */
  previewOf?: string;
  onSave(then?: () => void): void;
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
  previewOf,
  onSave,
  onClose,
  onBack,
  children,
}: Props): ReactNode {
  const isTall = useWindowDimensions().height >= PREVIEW_FROM_HEIGHT_PT;
  return (
    <Sheet
      open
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
      {isTall && previewOf && <DraftPreview pageId={previewOf} />}
      <OpenFormContext value={{ isDirty, save: onSave, close: onClose }}>
        {children}
      </OpenFormContext>
    </Sheet>
  );
}
