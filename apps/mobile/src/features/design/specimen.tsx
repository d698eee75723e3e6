import { FONT_SPECIMENS } from "@fingerpost/renderer/font-assets";
import type { FontId } from "@fingerpost/rules/design/fonts";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { Text } from "react-native";

interface Props {
  font: FontId;
  color: string;
  size: number;
  children: string;
}

/** A few letters in one of the page's fonts. It is a picture, so it doesn't grow with large type. */
export function Specimen({ font, color, size, children }: Props): ReactNode {
  const fontFamily = `specimen-${font}`;
  const [isLoaded] = useFonts({ [fontFamily]: FONT_SPECIMENS[font] });
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ color, fontSize: size, lineHeight: size * 1.3 }, isLoaded && { fontFamily }]}
    >
      {children}
    </Text>
  );
}
