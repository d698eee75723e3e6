import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { makeStyles } from "../theme/theme";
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

/** Dims the app and holds the focus until Escape, Back or a tap outside asks it to close. */
export function Layer({ label, onRequestClose, style, children }: LayerProps): ReactNode {
  const styles = useStyles();
  const visible = useTurn();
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
          <CoverBelow value={setCovered}>{children}</CoverBelow>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { position: "absolute", inset: 0 },
}));
