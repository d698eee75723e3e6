import { Icon, type IconName, makeStyles, Pill, Text, useTheme } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

const ARM_HEIGHT = 44;
const TIP_WIDTH = 22;
const POST = "#ffd48a";

interface ArmProps {
  icon: IconName;
  label: string;
  share: string;
  top: number;
  points: "left" | "right";
  tilt: number;
  leads?: boolean;
}

const ARMS: ArmProps[] = [
  {
    icon: "shopping-bag",
    label: "New collection",
    share: "38%",
    top: 64,
    points: "right",
    tilt: -4,
    leads: true,
  },
  { icon: "calendar", label: "Book a class", share: "21%", top: 120, points: "left", tilt: 2 },
  { icon: "mail", label: "Join the list", share: "12%", top: 176, points: "right", tilt: -1 },
];

function Arm({ icon, label, share, top, points, tilt, leads }: ArmProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tip =
    points === "right" ? "M0 0h2l19 20q2 2 0 4L2 44H0z" : "M22 0h-2L1 20q-2 2 0 4l19 20h2z";
  return (
    <View style={[styles.arm, styles[points], { top, transform: [{ rotate: `${tilt}deg` }] }]}>
      <View style={[styles.board, styles[`${points}Board`]]}>
        <Icon name={icon} tone="accent" />
        <Text variant="label" allowFontScaling={false}>
          {label}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          tone={leads ? "success" : "muted"}
          allowFontScaling={false}
        >
          {share}
        </Text>
      </View>
      <Svg width={TIP_WIDTH} height={ARM_HEIGHT}>
        <Path d={tip} fill={colors.card} />
      </Svg>
    </View>
  );
}

/** A fingerpost whose arms are a page's blocks, each with its share of taps. */
export function Signpost(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.post} />
      <View style={styles.finial} />
      {ARMS.map((arm) => (
        <Arm key={arm.label} {...arm} />
      ))}
      <View style={styles.tag}>
        <Pill tone="success" icon="arrow-up" label="Moved to 1st" />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  post: {
    position: "absolute",
    top: 40,
    bottom: 21,
    width: 12,
    borderRadius: 3,
    backgroundColor: POST,
  },
  finial: {
    position: "absolute",
    top: 24,
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: POST,
  },
  arm: { position: "absolute" },
  right: { flexDirection: "row", left: 112 },
  left: { flexDirection: "row-reverse", right: 118 },
  board: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    height: ARM_HEIGHT,
    marginHorizontal: -1,
    backgroundColor: colors.card,
  },
  rightBoard: { paddingLeft: 12, borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  leftBoard: { paddingRight: 14, borderTopRightRadius: 10, borderBottomRightRadius: 10 },
  tag: { position: "absolute", top: 33, left: 192, transform: [{ rotate: "-4deg" }] },
}));
