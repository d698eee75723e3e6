import type { ReactNode } from "react";
import { Path, Rect, Svg } from "react-native-svg";

const SIZE_PT = { sm: 32, md: 48, lg: 72 };

export function Mark({ size = "sm" }: { size?: keyof typeof SIZE_PT }): ReactNode {
  return (
    <Svg aria-hidden width={SIZE_PT[size]} height={SIZE_PT[size]} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill="#1f4fd1" />
      <Rect x={22.5} y={8} width={3} height={33} rx={1.5} fill="#ffffff" opacity={0.55} />
      <Path
        fill="#ffffff"
        d="M14 11h20l4 3.5-4 3.5H14zM34 20H14l-4 3.5 4 3.5h20zM17 29h13l4 3.5-4 3.5H17z"
      />
    </Svg>
  );
}
