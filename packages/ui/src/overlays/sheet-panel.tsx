import { createContext, use, useCallback, useRef, type ReactNode } from "react";
import { Animated, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../controls/icon-button";
import { Text } from "../display/text";
import { useIsKeyboardUp } from "../platform/use-is-keyboard-up";
import { useIsWide } from "../platform/use-is-wide";
import { makeStyles } from "../theme/theme";
import { DURATION_MS, radius, space } from "../theme/tokens";
import { takeLostFocus } from "./lost-focus";
import { useSheetMotion } from "./use-sheet-motion";

export type PanelProps = {
  title: string;
  onRequestClose: () => void;
  onBack?: () => void;
  footer?: ReactNode;
  /** False gives a tall, unpadded body for a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
};

const ScrollToEnd = createContext(() => {});

/** For the last fields of a sheet, which would otherwise open, or show a fault, below its edge. */
export function useScrollSheetToEnd(): () => void {
  return use(ScrollToEnd);
}

export function SheetPanel({
  title,
  onRequestClose,
  onBack,
  footer,
  scroll = true,
  children,
}: PanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { translateY, dragHandlers } = useSheetMotion(onRequestClose, isWide);
  const body = useRef<ScrollView>(null);
  // It waits for what was just added to be laid out.
  const scrollToEnd = useCallback(
    () => void setTimeout(() => body.current?.scrollToEnd(), DURATION_MS.quick),
    [],
  );
  const safeArea = {
    marginTop: insets.top + space.xl,
    paddingBottom: useIsKeyboardUp() ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, isWide && styles.wideStage]}>
      {/* Takes the first focus, unless a field asks for it. */}
      <Animated.View
        ref={takeLostFocus}
        tabIndex={-1}
        style={[
          styles.panel,
          isWide ? styles.widePanel : safeArea,
          !scroll && styles.tall,
          { transform: [{ translateY }] },
        ]}
      >
        <View {...(!isWide && dragHandlers)}>
          {!isWide && <View style={styles.grabber} />}
          <View style={[styles.header, onBack && styles.withBack]}>
            {onBack && (
              <IconButton icon="chevron-left" label="Back" tone="accent" onPress={onBack} />
            )}
            <Text grow variant="heading" heading={2} lines={2}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onRequestClose} />
          </View>
        </View>
        {scroll ? (
          <ScrollView
            ref={body}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <ScrollToEnd value={scrollToEnd}>{children}</ScrollToEnd>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  wideStage: { justifyContent: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 640,
    outlineStyle: "solid",
    outlineWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.lifted}`,
  },
  widePanel: {
    maxWidth: 520,
    marginVertical: space.xxl,
    paddingTop: space.sm,
    borderRadius: radius.sheet,
  },
  tall: { height: 680 },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    userSelect: "none",
  },
  withBack: { paddingStart: space.xs },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
