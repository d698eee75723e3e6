import { makeStyles, radius } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import { Landscape } from "./landscape";
import { Signpost } from "./signpost";

/** The side of the square that the signpost is drawn in, before it is scaled to fit. */
const STAGE_PT = 340;

export function Picture(): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const scale = frame ? Math.min(frame.width, frame.height) / STAGE_PT : 0;
  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && scale > 0 && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <Landscape width={frame.width / scale} height={frame.height / scale} />
          </View>
          <View style={[styles.stage, { transform: [{ scale }] }]}>
            <Signpost />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: "center",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.accentWash,
    userSelect: "none",
  },
  stage: {
    position: "absolute",
    bottom: 0,
    width: STAGE_PT,
    height: STAGE_PT,
    alignItems: "center",
    transformOrigin: "bottom",
  },
}));
