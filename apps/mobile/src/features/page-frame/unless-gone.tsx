import { ApiError } from "@fingerpost/contract/errors";
import { EmptyState, Screen } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";

/** Each new check clears the query's error while it runs, so the answer is remembered. */
function useIsGone(pageId: string): boolean {
  const { data, error } = usePage(pageId);
  const [goneId, setGoneId] = useState<string>();
  const isRefused = error instanceof ApiError && error.status === 404;
  if (isRefused && goneId !== pageId) setGoneId(pageId);
  return !data && goneId === pageId;
}

export function UnlessGone({
  pageId,
  children,
}: {
  pageId: string;
  children: ReactNode;
}): ReactNode {
  if (!useIsGone(pageId)) return children;
  return (
    <Screen>
      <EmptyState
        icon="link-2-off"
        tone="neutral"
        title="This page isn't available"
        message="It was deleted, or this account is not on its team."
        action={{ label: "Go to your pages", onPress: goToPages }}
      />
    </Screen>
  );
}
