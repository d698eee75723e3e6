import type { Page } from "@fingerpost/rules/page";
import { makeStyles, Stack, Tappable, Text, TOUCH_PT } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { PreviewWindow } from "../preview/preview-window";
import { SECTIONS } from "./sections";
import { TrialBanner } from "./trial-banner";
import type { Designer } from "./use-design";

const UNDERLINE_PT = 2;

/** The preview above, and one section of choices under the thumb. */
export function PhoneStudio({ page, designer }: { page: Page; designer: Designer }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  return (
    <>
      {/* The banner takes its room from the preview, so no choice moves from under a finger. */}
      <PreviewWindow page={page}>
        <TrialBanner page={page} designer={designer} />
      </PreviewWindow>
      <Stack grow>
        <View role="tablist" aria-label="Part of the design" style={styles.tabs}>
          {SECTIONS.map((section) => (
            <Tappable
              still
              key={section.name}
              role="tab"
              aria-selected={section === open}
              onPress={() => setOpen(section)}
              style={[styles.tab, section === open && styles.openTab]}
              hoverStyle={styles.hoveredTab}
            >
              <Text variant="label" lines={1} tone={section === open ? "accent" : "muted"}>
                {section.name}
              </Text>
            </Tappable>
          ))}
        </View>
        <ScrollView key={open.name} keyboardShouldPersistTaps="handled">
          <Stack gap="md" padding="md">
            <open.Choices designer={designer} />
          </Stack>
        </ScrollView>
      </Stack>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_PT,
    borderBottomWidth: UNDERLINE_PT,
    borderBottomColor: "transparent",
  },
  openTab: { borderBottomColor: colors.accent },
  hoveredTab: { backgroundColor: colors.accentWash },
}));
