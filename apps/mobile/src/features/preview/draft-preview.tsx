import { radius, useIsKeyboardUp, useIsWide } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePage } from "../../lib/edits/use-page";
import { PreviewWindow } from "./preview-window";

const STRIP_HEIGHT_PT = { usual: 176, aboveKeyboard: 84 };

/** The part of the page that a form is changing, for the top of its sheet on a phone. */
export function DraftPreview({ pageId }: { pageId: string }): ReactNode {
  const page = usePage(pageId).data;
  const height = STRIP_HEIGHT_PT[useIsKeyboardUp() ? "aboveKeyboard" : "usual"];
  if (useIsWide() || !page) return null;
  return (
    <View style={[styles.strip, { height }]}>
      <PreviewWindow page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A drag on it scrolls the form, not the page in it.
  strip: { overflow: "hidden", borderRadius: radius.card, pointerEvents: "none" },
});
