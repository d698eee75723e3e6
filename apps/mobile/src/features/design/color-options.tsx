import { paletteOf } from "@fingerpost/rules/design/palette";
import { Button, ColorField } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Option, Options } from "./option";
import type { Designer } from "./use-design";

const SUGGESTED_COLORS = {
  White: "#ffffff",
  Sand: "#f2e6d4",
  Butter: "#ffe9a3",
  Blush: "#ffd9d4",
  Mint: "#d3ecdc",
  Sky: "#d4e5ff",
  Brick: "#a8412a",
  Plum: "#4b2149",
  Cobalt: "#1f45b8",
  Teal: "#0f5a5c",
  Forest: "#1d3527",
  Ink: "#141414",
};

export function ColorOptions({ designer: { shown, choose } }: { designer: Designer }): ReactNode {
  const paint = (value: string): void => choose({ background: { kind: "color", value } });
  return (
    <>
      <Options label="Colour" columns={6}>
        {Object.entries(SUGGESTED_COLORS).map(([name, color]) => (
          <Option
            key={name}
            name={name}
            shape="round"
            selected={color === shown.background.value}
            onPress={() => paint(color)}
          >
            <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />
          </Option>
        ))}
      </Options>
      <ColorField
        label="Any colour"
        hint="Text adjusts itself to stay readable."
        value={paletteOf(shown).page}
        onChange={paint}
      />
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label="Use the theme's colour"
        disabled={shown.background.value === ""}
        onPress={() => paint("")}
      />
    </>
  );
}
