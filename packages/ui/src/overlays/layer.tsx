import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { Modal, Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { makeStyles } from "../theme/theme";

// iOS drops a modal that is presented while another is still being dismissed.
const MUST_TAKE_TURNS = Platform.OS === "ios";
const DISMISSAL_MS = 400;
let lastClosedAt = -Infinity;

type LayerProps = {
  label: string;
  onRequestClose: () => void;
  /** Places the children within the dimmed area. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Dims the app and holds the focus until Escape, Back or a tap outside asks it to close. */
export function Layer({ label, onRequestClose, style, children }: LayerProps): ReactNode {
  const styles = useStyles();
  const visible = useTurn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      visible={visible}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        <View style={[styles.scrim, style]}>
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
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(!MUST_TAKE_TURNS);
  useLayoutEffect(
    () => () => {
      lastClosedAt = performance.now();
    },
    [],
  );
  useEffect(() => {
    if (!MUST_TAKE_TURNS) return undefined;
    const waitMs = Math.max(0, lastClosedAt + DISMISSAL_MS - performance.now());
    const timer = setTimeout(() => setHasTurn(true), Math.min(waitMs, DISMISSAL_MS));
    return () => clearTimeout(timer);
  }, []);
  return hasTurn;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { position: "absolute", inset: 0 },
}));
