import { radius, useIsWide } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePage } from "../../lib/edits/use-page";
import { PreviewWindow } from "./preview-window";

const STRIP_HEIGHT_PT = 176;

/** The part of the page that a form is changing, for the top of its sheet on a phone. */
export function DraftPreview({ pageId }: { pageId: string }): ReactNode {
  const page = usePage(pageId).data;
  if (useIsWide() || !page) return null;
  return (
    <View style={styles.strip}>
      <PreviewWindow page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT_PT, overflow: "hidden", borderRadius: radius.card },
});
