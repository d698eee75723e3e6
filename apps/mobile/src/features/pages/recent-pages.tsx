import type { PageSummary } from "@fingerpost/contract/routes/pages";
import { Chip, ChipRow, Stack } from "@fingerpost/ui";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

// In the query cache, which is stored for each account and erased on signing out.
const RECENT_KEY = ["recent-pages"];
const MOST_RECENT = 4;

export function useOpenPage(): (pageId: string) => void {
  const client = useQueryClient();
  return (pageId) => {
    router.push(`/pages/${pageId}`);
    client.setQueryData<string[]>(RECENT_KEY, (ids = []) =>
      [...new Set([pageId, ...ids])].slice(0, MOST_RECENT),
    );
  };
}

/** The pages last opened on this device. */
export function RecentPages({ pages }: { pages: PageSummary[] }): ReactNode {
  const openPage = useOpenPage();
  const { data: ids = [] } = useQuery<string[]>({ queryKey: RECENT_KEY, queryFn: skipToken });
  const recent = ids.flatMap((id) => pages.find((page) => page.id === id) ?? []);
  if (recent.length === 0) return null;
  return (
    <Stack role="group" aria-label="Recent pages">
      <ChipRow>
        {recent.map(({ id, title }) => (
          <Chip key={id} icon="clock" label={title} onPress={() => openPage(id)} />
        ))}
      </ChipRow>
    </Stack>
  );
}
