import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

export const PHONE_WIDTH_PX = 390;
export const DESKTOP_WIDTH_PX = 900;

interface Props {
  /** The page is laid out at least this wide, and shrunk where there is less room. */
  minWidth: number;
  children: ReactNode;
}

/** Fills its parent. Shrinking, unlike narrowing, keeps the line breaks that visitors get. */
export function Viewport({ minWidth, children }: Props): ReactNode {
  const [room, setRoom] = useState(0);
  const scale = room > 0 ? Math.min(1, room / minWidth) : 1;
  const shrunk = { width: minWidth, height: `${100 / scale}%`, transform: [{ scale }] } as const;
  return (
    <View
      style={styles.room}
      // A hidden tab measures nothing, and laying out for that would lose the scroll position.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      <View style={[styles.page, scale < 1 && shrunk]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: "hidden" },
  page: {
    position: "absolute",
    left: 0,
    width: "100%",
    height: "100%",
    transformOrigin: "left top",
  },
});
