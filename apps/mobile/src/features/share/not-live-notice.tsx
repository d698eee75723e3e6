import { Banner } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useOnline } from "../../lib/online";
import { usePublish } from "../editor/use-publish";

export function NotLiveNotice({ pageId }: { pageId: string }): ReactNode {
  const online = useOnline();
  const { publish, isPublishing } = usePublish(pageId);
  return (
    <Banner
      tone="warning"
      title="This page isn't live"
      message="Its link and code work once you publish it."
      action={{ label: "Publish", onPress: publish, loading: isPublishing, disabled: !online }}
    />
  );
}
