import type { TapTarget } from "@fingerpost/renderer/preview/messages";
import type { Page } from "@fingerpost/rules/page";
import { Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Device } from "./device";
import { LivePage } from "./live-page";
import type { PreviewView } from "./use-preview-view";

const WIDEST_PHONE_PT = 480;

interface Props {
  page: Page;
  view: PreviewView;
  /** Goes to the Editor's address for the form of what was tapped. */
  go(address: string): void;
}

export function PreviewStage({ page, view, go }: Props): ReactNode {
  const isOnPhone = useWindowDimensions().width <= WIDEST_PHONE_PT;
  const openForm = (target: TapTarget): void =>
    go(`/pages/${page.id}?block=${target.kind === "block" ? target.id : "profile"}`);
  return (
    <Stack grow gap="sm">
      {view.layer === "stats" && (
        <Text role="status" variant="caption" tone="muted" align="center">
          {view.statsCaption}
        </Text>
      )}
      <Device kind={view.width === "phone" && isOnPhone ? "own" : view.width} url={page.url}>
        <LivePage page={page} asOf={view.asOf} labels={view.labels} onTap={openForm} />
      </Device>
    </Stack>
  );
}
