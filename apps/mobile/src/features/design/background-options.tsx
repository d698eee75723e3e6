import { MOVING_BACKGROUND_IDS, MOVING_BACKGROUNDS } from "@fingerpost/rules/design/backgrounds";
import { type Background, DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import { Segmented, useReducedMotion } from "@fingerpost/ui";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";

import { PictureField } from "../media/picture-field";
import { useSkia } from "../skia/use-skia";
import { ColorOptions } from "./color-options";
import { Option, Options } from "./option";
import { StillSwatch } from "./still-swatch";
import type { Designer } from "./use-design";

const KINDS = [
  { value: "color", label: "Colour" },
  { value: "image", label: "Picture" },
  { value: "animated", label: "Moving" },
] as const;

function PictureOptions({ designer: { saved, choose } }: { designer: Designer }): ReactNode {
  return (
    <PictureField
      label="Background picture"
      hint="It is dimmed a little, so that your text stays readable."
      shape="square"
      value={saved.background.kind === "image" ? saved.background.value : null}
      onChange={(value) =>
        choose({ background: value ? { kind: "image", value } : DEFAULT_DESIGN.background })
      }
    />
  );
}

function MovingOptions({ designer }: { designer: Designer }): ReactNode {
  const skia = useSkia();
  const isInView = useIsFocused();
  const moves = !useReducedMotion() && isInView;
  return (
    <Options label="Moving background" columns={3}>
      {MOVING_BACKGROUND_IDS.map((value) => {
        const background = MOVING_BACKGROUNDS[value];
        const choice = { background: { kind: "animated", value } } as const;
        return (
          <Option
            key={value}
            name={background.name}
            shape={1}
            selected={value === designer.shown.background.value}
            planNeeded={designer.planNeeded(choice)}
            onPress={() => designer.choose(choice)}
          >
            <StillSwatch background={background} />
            {moves && skia && <skia.MovingSwatch background={background} />}
          </Option>
        );
      })}
    </Options>
  );
}

const OPTIONS = { color: ColorOptions, image: PictureOptions, animated: MovingOptions };

export function BackgroundOptions({ designer }: { designer: Designer }): ReactNode {
  const [kind, setKind] = useState<Background["kind"]>(designer.shown.background.kind);
  const KindOptions = OPTIONS[kind];
  return (
    <>
      <Segmented label="Kind of background" options={KINDS} value={kind} onChange={setKind} />
      <KindOptions designer={designer} />
    </>
  );
}
