import { createContext, use, type ReactNode } from "react";
import { Animated, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/icon-button";
import { Text } from "../display/text";
import { useIsWide } from "../platform/use-is-wide";
import { makeStyles } from "../theme/theme";
import { PREVIEW_WIDTH_PT, radius, space } from "../theme/tokens";
import { confirm } from "./confirm";
import { SheetOverlayHost } from "./host";
import { Layer } from "./layer";
import { useLeaveGuard } from "./use-leave-guard";
import { useSheetMotion } from "./use-sheet-motion";

type SheetProps = {
  open: boolean;
  title: string;
  /** The sheet stays until `open` turns false. */
  onRequestClose: () => void;
  /** Asks before closing or going back. */
  unsaved?: boolean;
  onBack?: () => void;
  footer?: ReactNode;
  /** On wide screens, leaves the preview's column undimmed. */
  besidePreview?: boolean;
  /** False gives a tall, unpadded body for a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
};

const DISCARD = {
  title: "Discard your changes?",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

const BesidePreview = createContext(false);

/** Rises from the bottom on phones and floats on wide screens. Nest one to open it over another. */
export function Sheet({ open, ...sheet }: SheetProps): ReactNode {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onRequestClose,
  unsaved,
  onBack,
  footer,
  besidePreview,
  scroll = true,
  children,
}: Omit<SheetProps, "open">): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const sparesPreview = use(BesidePreview) || !!besidePreview;
  const guarded = (leave: () => void): (() => void) =>
    unsaved ? () => void confirm(DISCARD).then((agreed) => agreed && leave()) : leave;
  const close = guarded(onRequestClose);
  useLeaveGuard(!!unsaved, close);
  const { translateY, dragHandlers } = useSheetMotion(close, isWide);

  return (
    <Layer
      label={title}
      onRequestClose={close}
      style={isWide && sparesPreview && styles.besidePreview}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, isWide && styles.wideStage]}>
        {/* Takes the first focus, unless a field asks for it. */}
        <Animated.View
          tabIndex={-1}
          style={[
            styles.panel,
            isWide
              ? styles.widePanel
              : { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
            !scroll && styles.tall,
            { transform: [{ translateY }] },
          ]}
        >
          <View {...(!isWide && dragHandlers)}>
            {!isWide && <View style={styles.grabber} />}
            <View style={[styles.header, onBack && styles.withBack]}>
              {onBack && (
                <IconButton
                  icon="chevron-left"
                  label="Back"
                  tone="accent"
                  onPress={guarded(onBack)}
                />
              )}
              <Text grow variant="heading" heading={2} lines={2}>
                {title}
              </Text>
              <IconButton icon="x" label="Close" onPress={close} />
            </View>
          </View>
          <BesidePreview value={sparesPreview}>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </BesidePreview>
        </Animated.View>
      </KeyboardAvoidingView>
      <SheetOverlayHost />
    </Layer>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  besidePreview: { marginRight: PREVIEW_WIDTH_PT },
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
