import { createContext, use, useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../platform/use-is-wide";
import { makeStyles } from "../theme/theme";
import { space } from "../theme/tokens";
import { Header, type HeaderProps } from "./header";

const MAX_WIDTH_PT = { narrow: 440, regular: 680, wide: 1040, full: undefined };

// In a browser, content without any control can only be scrolled by keys if it takes the focus.
const SCROLLS_BY_KEYS = Platform.select({ web: { tabIndex: 0 as const } });

/** True above a tab bar, which keeps clear of the home bar itself. */
export const AboveTabBar = createContext(false);

/** The content padding for a list that fills a screen which does not scroll by itself. */
export const listPadding = { paddingHorizontal: space.lg, paddingBottom: space.lg };

type ScreenProps = HeaderProps & {
  children?: ReactNode;
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  centered?: boolean;
  width?: keyof typeof MAX_WIDTH_PT;
  refreshing?: boolean;
  onRefresh?: () => void;
};

export function Screen({
  children,
  banner,
  footer,
  scroll = true,
  centered,
  width = "regular",
  refreshing = false,
  onRefresh,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + (useIsWide() ? space.md : 0),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: use(AboveTabBar) ? 0 : insets.bottom,
  };
  // A notice above the screen moves it down, which the keyboard's overlap must allow for.
  const screen = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measureTop = (): void => screen.current?.measureInWindow((_x, y) => setTop(y));
  const column = [styles.column, { maxWidth: MAX_WIDTH_PT[width] }];

  return (
    <View ref={screen} onLayout={measureTop} role="main" style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={column}>
          <Header {...header} />
          <View style={styles.banner}>
            {banner}
            {/* The gap before this opens only while a banner draws something. */}
            <View />
          </View>
        </View>
        {scroll ? (
          <ScrollView
            {...SCROLLS_BY_KEYS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, centered && styles.centered]}
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {!!footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  banner: { paddingHorizontal: space.lg, gap: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  centered: { justifyContent: "center" },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
