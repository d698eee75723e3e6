import { FONT_IDS, FONTS } from "@fingerpost/rules/design/fonts";
import { Stack, useTheme } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { Option, Options } from "./option";
import { Specimen } from "./specimen";
import type { Designer } from "./use-design";

const LETTERS_PT = 26;

export function FontOptions({ designer }: { designer: Designer }): ReactNode {
  const { colors } = useTheme();
  return (
    <Options label="Font" columns={3}>
      {FONT_IDS.map((font) => (
        <Option
          key={font}
          name={FONTS[font].name}
          shape={1.4}
          selected={font === designer.shown.font}
          planNeeded={designer.planNeeded({ font })}
          onPress={() => designer.choose({ font })}
        >
          <Stack grow justify="end" paddingX="md" paddingY="xs">
            <Specimen font={font} color={colors.text} size={LETTERS_PT}>
              Ag
            </Specimen>
          </Stack>
        </Option>
      ))}
    </Options>
  );
}
