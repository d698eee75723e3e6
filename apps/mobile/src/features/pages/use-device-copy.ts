import type { PageSummary } from "@fingerpost/contract/routes/pages";
import type { Page } from "@fingerpost/rules/page";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAccountSync } from "../../lib/edits/provider";

/**
 * A listed page with this device's unsent edits on it. The whole page is fetched once per version,
 * so that it opens at once, offline too.
 */
export function useDeviceCopy(summary: PageSummary): Page | PageSummary {
  const { sync, loaded } = useAccountSync().open(summary.id);
  const copy = useStore(sync.store, ({ page }) => page);
  const isCurrent = copy !== undefined && copy.version >= summary.version;
  useQuery({
    queryKey: ["page-copy", summary.id, summary.version],
    queryFn: () => loaded.then(sync.refresh).then(() => null),
    enabled: !isCurrent,
    gcTime: 0,
    meta: { persist: false },
  });
  return isCurrent ? copy : summary;
}
