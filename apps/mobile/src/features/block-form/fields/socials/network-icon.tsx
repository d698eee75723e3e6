import { NETWORK_ICONS } from "@fingerpost/renderer/network-icons";
import type { Network } from "@fingerpost/rules/networks";
import { useTheme } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

const SIDE_PT = 20;

export function NetworkIcon({ network }: { network: Network }): ReactNode {
  return (
    <Svg aria-hidden width={SIDE_PT} height={SIDE_PT} viewBox="0 0 24 24">
      <Path d={NETWORK_ICONS[network]} fill={useTheme().colors.text} />
    </Svg>
  );
}
