import { useTheme } from "@fingerpost/ui";
import { type ReactNode, useId } from "react";
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

const DAY = {
  sky: ["#1f4fd1", "#7fa4f7", "#ffe2c2"],
  light: "#fff3d6",
  hills: ["#8fa9e6", "#4aa47f", "#1f7d57"],
  tree: "#145c42",
  lane: "#f7e3bd",
};

const NIGHT = {
  sky: ["#0a1233", "#1b2f74", "#6b5a9e"],
  light: "#e9ecff",
  hills: ["#2b3873", "#1a4150", "#113338"],
  tree: "#0a2227",
  lane: "#56628c",
};

const STARS = [
  [-150, -330],
  [-118, -270],
  [-70, -352],
  [-36, -410],
  [48, -372],
  [104, -420],
  [152, -344],
  [160, -214],
  [-166, -180],
  [84, -208],
];

const TREES = [
  { x: -140, y: -66, size: 1 },
  { x: -120, y: -66, size: 0.7 },
  { x: 152, y: -56, size: 0.8 },
];

/** Drawn around the middle of its bottom edge, and wide enough to fill any frame. */
export function Landscape({ width, height }: { width: number; height: number }): ReactNode {
  const { dark } = useTheme();
  const { sky, light, hills, tree, lane } = dark ? NIGHT : DAY;
  const skyId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height} ${width} ${height}`}>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          {[0, 0.5, 0.82].map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={sky[index]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect x={-width / 2} y={-height} width={width} height={height} fill={`url(#${skyId})`} />
      <G fill={light}>
        <Circle cx={-92} cy={-112} r={58} opacity={0.18} />
        <Circle cx={-92} cy={-112} r={36} />
      </G>
      {dark ? (
        STARS.map(([x, y], index) => (
          <Circle key={x} cx={x} cy={y} r={index % 3 ? 0.9 : 1.5} fill={light} />
        ))
      ) : (
        <Path
          d="M-168-296h72M-146-307h28M104-198h84M126-209h36M70-392h60M86-402h24"
          stroke="#ffffff"
          strokeWidth={16}
          strokeLinecap="round"
          opacity={0.22}
        />
      )}
      <Path
        fill={hills[0]}
        d="M-600-80C-400-130-260-126-150-100S-10-84 70-104 280-130 600-80V0H-600z"
      />
      <Path fill={hills[1]} d="M-600-40C-340-90-200-84-90-68S60-54 140-66 380-84 600-50V0H-600z" />
      <Path fill={hills[2]} d="M-600-10Q-200-30-60-48T260-20 600-20V0H-600z" />
      <Path
        fill={lane}
        d="M28 0C60-22 124-28 96-44 84-51 78-54 92-59h5c-8 5 6 8 18 13C156-26 124-12 116 0z"
      />
      <G fill={tree}>
        {TREES.map(({ x, y, size }) => (
          <Path
            key={x}
            transform={`translate(${x} ${y}) scale(${size})`}
            d="M0-40C8-30 12-8 1.5-4V4h-3v-8C-12-8-8-30 0-40z"
          />
        ))}
        <Ellipse cx={0} cy={-22} rx={22} ry={4} />
      </G>
    </Svg>
  );
}
