import type { Disc, MovingBackground } from "@fingerpost/rules/design/backgrounds";
import { withOpacity } from "@fingerpost/rules/design/contrast";
import { SECOND_MS } from "@fingerpost/rules/time";
import { Canvas, Circle, Fill, Group, RadialGradient, useClock } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

/** At the page's own pace, so small a picture would seem to stand still. */
const SPEED = 3;
const ORIGIN = { x: 0, y: 0 };

interface DiscProps {
  disc: Disc;
  side: number;
  clock: SharedValue<number>;
}

function GlidingDisc({ disc, side, clock }: DiscProps): ReactNode {
  const { from, to, color, core } = disc;
  const crossingMs = (disc.seconds * SECOND_MS) / SPEED;
  const transform = useDerivedValue(() => {
    const way = (1 - Math.cos((Math.PI * clock.value) / crossingMs)) / 2;
    return [
      { translateX: (from[0] + (to[0] - from[0]) * way) * side },
      { translateY: (from[1] + (to[1] - from[1]) * way) * side },
    ];
  });
  const r = disc.radius * side;
  return (
    <Group transform={transform}>
      <Circle c={ORIGIN} r={r} color={color}>
        {core < 1 && (
          <RadialGradient
            c={ORIGIN}
            r={r}
            colors={[color, withOpacity(color, 0)]}
            positions={[core, 1]}
          />
        )}
      </Circle>
    </Group>
  );
}

export function MovingSwatch({ background }: { background: MovingBackground }): ReactNode {
  const clock = useClock();
  const [side, setSide] = useState(0);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSide(event.nativeEvent.layout.width)}
    >
      {side > 0 && (
        <Canvas style={{ position: "absolute", width: side, height: side }}>
          <Fill color={background.base} />
          {background.discs.map((disc) => (
            <GlidingDisc key={disc.color} disc={disc} side={side} clock={clock} />
          ))}
        </Canvas>
      )}
    </View>
  );
}
