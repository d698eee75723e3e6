import type { Page } from "@fingerpost/rules/page";
import { makeStyles, radius, space } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LivePage } from "./live-page";
import { PHONE_WIDTH_PX, Viewport } from "./viewport";

const WINDOW_WIDTH_PT = 232;

interface Props {
  page: Page;
  /** Goes under the page, and takes its room from it. */
  children?: ReactNode;
}

/** The page in small, for screens that have no room for the pane. It fills its parent. */
export function PreviewWindow({ page, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={styles.window}>
        <Viewport minWidth={PHONE_WIDTH_PX}>
          <LivePage page={page} />
        </Viewport>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, gap: space.sm, padding: space.sm, backgroundColor: colors.recessed },
  window: {
    flex: 1,
    alignSelf: "center",
    width: WINDOW_WIDTH_PT,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
