import { makeStyles, PREVIEW_WIDTH_PT, Row, Stack, useIsWide } from "@fingerpost/ui";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { usePageId } from "../../lib/page-id";
import { PreviewPane } from "../preview/preview-pane";
import { TABS } from "./tabs";

type Props = Pick<BottomTabBarProps, "state"> & { children: ReactNode };

/** One preview serves Editor and Design, so moving between them neither reloads nor scrolls it. */
function BesidePreview({ state, children }: Props): ReactNode {
  const styles = useStyles();
  const pageId = usePageId();
  const isWide = useIsWide();
  const tab = TABS.find(({ route }) => route === state.routes[state.index]?.name);
  return (
    <Row grow align="stretch">
      <Stack grow>{children}</Stack>
      {isWide && tab?.hasPreview && (
        <View role="complementary" aria-label="Live preview" style={styles.column}>
          <PreviewPane pageId={pageId} />
        </View>
      )}
    </Row>
  );
}

export function renderBesidePreview(props: Props): ReactElement {
  return <BesidePreview {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  column: { width: PREVIEW_WIDTH_PT, backgroundColor: colors.recessed },
}));
