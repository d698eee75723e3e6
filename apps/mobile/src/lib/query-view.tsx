import { SECOND_MS } from "@fingerpost/rules/time";
import { Button, EmptyState, ErrorState, Spinner, Stack, Text } from "@fingerpost/ui";
import { type FetchStatus, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { useOnline } from "./online";
import { errorMessage } from "./show-error";

const SLOW_AFTER_MS = 15 * SECOND_MS;

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch(): unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

function Loading({ query, skeleton }: Omit<Props<unknown>, "children">): ReactNode {
  const client = useQueryClient();
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retry(): void {
    setSlow(false);
    // `refetch` alone would join the first load that hangs, not start another.
    void client.resetQueries({
      type: "active",
      predicate: ({ state }) => state.data === undefined,
    });
    query.refetch();
  }

  if (!isSlow) return skeleton;
  return (
    <Stack align="center" gap="lg" padding="xxl">
      <Spinner label="Loading" />
      <Text tone="muted" align="center">
        This is taking longer than usual.
      </Text>
      <Button label="Try again" variant="secondary" onPress={retry} />
    </Stack>
  );
}

/** A query's data, or why there is none yet. Data stays on screen when a refresh fails. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="wifi-off"
        title="You're offline"
        message="This isn't saved on this device yet. It will load when you reconnect."
      />
    );
  }
  if (query.error && query.fetchStatus !== "fetching") {
    return <ErrorState message={errorMessage(query.error)} onRetry={() => void query.refetch()} />;
  }
  return <Loading query={query} skeleton={skeleton} />;
}
