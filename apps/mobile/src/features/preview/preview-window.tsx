import type { Page } from "@fingerpost/rules/page";
import { makeStyles, radius } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LivePage } from "./live-page";
import { PHONE_WIDTH_PX, Viewport } from "./viewport";

/** A window on the page at a phone's width, for screens that have no room for the pane. */
export function PreviewWindow({ page }: { page: Page }): ReactNode {
  return (
    <View style={useStyles().window}>
      <Viewport minWidth={PHONE_WIDTH_PX}>
        <LivePage page={page} />
      </Viewport>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.recessed,
  },
}));
