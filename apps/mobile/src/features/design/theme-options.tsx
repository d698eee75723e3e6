import { DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import { paletteOf } from "@fingerpost/rules/design/palette";
import { THEME_IDS, type ThemeId, THEMES } from "@fingerpost/rules/design/themes";
import { Banner, space } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardSwatch } from "./card-swatch";
import { Option, Options } from "./option";
import { Specimen } from "./specimen";
import type { Designer } from "./use-design";

const THEMES_OWN = { background: DEFAULT_DESIGN.background };
const LETTERS_PT = 20;

function ThemeSwatch({ id }: { id: ThemeId }): ReactNode {
  const theme = THEMES[id];
  const palette = paletteOf({ theme: id, ...THEMES_OWN });
  const link = <CardSwatch theme={theme} palette={palette} />;
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <View style={styles.title}>
        <Specimen font={theme.font} color={palette.onPage.text} size={LETTERS_PT}>
          Aa
        </Specimen>
      </View>
      {link}
      {link}
      {link}
    </View>
  );
}

export function ThemeOptions({
  designer: { saved, shown, choose },
}: {
  designer: Designer;
}): ReactNode {
  // A theme brings its font along, unless the owner has picked one of their own.
  const hasOwnFont = shown.font !== THEMES[shown.theme].font;
  return (
    <>
      <Options label="Theme" columns={4}>
        {THEME_IDS.map((theme) => (
          <Option
            key={theme}
            name={THEMES[theme].name}
            shape={0.82}
            selected={theme === shown.theme}
            onPress={() => choose(hasOwnFont ? { theme } : { theme, font: THEMES[theme].font })}
          >
            <ThemeSwatch id={theme} />
          </Option>
        ))}
      </Options>
      {saved.background.value !== "" && (
        <Banner
          message="Your own background covers the theme's."
          action={{ label: "Remove it", onPress: () => choose(THEMES_OWN) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: "absolute", inset: 0, gap: space.xs, padding: "12%", paddingTop: space.xs },
  title: { flex: 8, alignItems: "center", justifyContent: "center" },
});
