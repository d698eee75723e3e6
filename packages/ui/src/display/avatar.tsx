import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useTheme } from "../theme/theme";
import { radius } from "../theme/tokens";
import { faces } from "../theme/typeface";

const SIZE_PT = { sm: 32, md: 44, lg: 64, xl: 96 };
const GROUNDS = ["#8f4424", "#2b6f6a", "#57524a", "#5b4a9e", "#9c3557", "#35618f", "#56682a"];

type AvatarProps = {
  uri?: string | null;
  initial: string;
  /** Picks the colour behind the initial, so that one subject always has the same one. */
  seed?: string;
  size?: keyof typeof SIZE_PT;
};

export function Avatar({ uri, initial, seed = initial, size = "md" }: AvatarProps): ReactNode {
  const side = SIZE_PT[size];
  const sum = [...seed].reduce((total, character) => total + character.charCodeAt(0), 0);
  const { colors } = useTheme();
  const backgroundColor = uri ? colors.recessed : GROUNDS[sum % GROUNDS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: side, height: side, backgroundColor }]}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: side * 0.4 }]}>
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.full,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  initial: { ...faces.semibold, color: "#ffffff" },
});
