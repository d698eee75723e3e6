import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform, TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { makeStyles } from "../theme/theme";
import { DURATION_MS } from "../theme/tokens";
import { useTurn } from "./use-turn";

/** Tells the layer underneath that it is covered, so that screen readers leave it alone. */
const CoverBelow = createContext<((covered: boolean) => void) | null>(null);

type LayerProps = {
  label: string;
  onRequestClose: () => void;
  /** Places the children within the dimmed area. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Android shows no keyboard for a field that took the focus before its window did. */
function refocusOnShow(): (() => void) | undefined {
  if (Platform.OS !== "android") return undefined;
  const focusedBelow = TextInput.State.currentlyFocusedInput();
  return () => {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || field === focusedBelow) return;
    field.blur();
    setTimeout(() => field.focus(), DURATION_MS.quick);
  };
}

/** Dims the app and holds the focus until Escape, Back or a tap outside asks it to close. */
export function Layer({ label, onRequestClose, style, children }: LayerProps): ReactNode {
  const styles = useStyles();
  const visible = useTurn();
  const [onShow] = useState(refocusOnShow);
  const [covered, setCovered] = useState(false);
  const coverBelow = use(CoverBelow);

  useEffect(() => {
    coverBelow?.(true);
    return () => coverBelow?.(false);
  }, [coverBelow]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      visible={visible}
      aria-label={label}
      aria-hidden={Platform.OS === "web" && covered}
      onRequestClose={onRequestClose}
      onShow={onShow}
    >
      {/* A modal fills the window, whatever insets the screen below it has left. */}
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <View onAccessibilityEscape={onRequestClose} style={[styles.scrim, style]}>
            {/* No Pressable, which would take the first focus. */}
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => {
                // Or the browser's click after a touch lands on whatever was underneath.
                event.preventDefault();
                onRequestClose();
              }}
              style={styles.outside}
            />
            <CoverBelow value={setCovered}>{children}</CoverBelow>
          </View>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { position: "absolute", inset: 0 },
}));
