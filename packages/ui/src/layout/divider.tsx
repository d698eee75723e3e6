import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "../theme/theme";

export function Divider(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
