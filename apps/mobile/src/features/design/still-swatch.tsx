import type { MovingBackground } from "@fingerpost/rules/design/backgrounds";
import { Fragment, type ReactNode, useId } from "react";
import { Circle, Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

const SIDE = 100;

/** A moving background at rest, which needs no Skia. */
export function StillSwatch({ background }: { background: MovingBackground }): ReactNode {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
      <Rect width={SIDE} height={SIDE} fill={background.base} />
      {background.discs.map(({ color, core, radius, from: [x, y] }, index) => (
        <Fragment key={color}>
          <Defs>
            <RadialGradient id={id + index}>
              <Stop offset={core} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={core === 1 ? 1 : 0} />
            </RadialGradient>
          </Defs>
          <Circle cx={x * SIDE} cy={y * SIDE} r={radius * SIDE} fill={`url(#${id + index})`} />
        </Fragment>
      ))}
    </Svg>
  );
}
