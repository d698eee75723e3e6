import type { ReactNode } from "react";
import { Bar, CartesianChart } from "victory-native";

import type { BarsProps } from "./bars";

export function SkiaBars({ layers }: BarsProps): ReactNode {
  const data = (layers[0]?.heights ?? []).map((height, index) => ({ index, height }));
  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={["height"]}
      domain={{ x: [-0.5, data.length - 0.5], y: [0, 1] }}
      xAxis={{ lineWidth: 0, tickCount: 0 }}
      yAxis={[{ lineWidth: 0, tickCount: 0 }]}
    >
      {({ chartBounds, xScale, yScale }) =>
        layers.map(({ name, color, heights, barWidth, corner }) => (
          <Bar
            key={name}
            color={color}
            barWidth={barWidth}
            chartBounds={chartBounds}
            roundedCorners={{ topLeft: corner, topRight: corner }}
            points={heights.flatMap((yValue, xValue) =>
              yValue > 0 ? { xValue, yValue, x: xScale(xValue), y: yScale(yValue) } : [],
            )}
          />
        ))
      }
    </CartesianChart>
  );
}
