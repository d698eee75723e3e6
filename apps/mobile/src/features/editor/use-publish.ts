import { NOTHING_TO_PUBLISH, visiblePage } from "@fingerpost/rules/visibility";
import { haptics, toast } from "@fingerpost/ui";
import { useIsMutating, useMutation } from "@tanstack/react-query";

import { useApi } from "../../lib/api";
import { usePageSync } from "../../lib/edits/use-page";
import { serverNow } from "../../lib/server-clock";

export function usePublish(pageId: string): { publish(): void; isPublishing: boolean } {
  const api = useApi();
  const sync = usePageSync(pageId);
  const mutationKey = ["publish", pageId];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async () => {
      await sync.drained();
      return api.publishPage({ params: { id: pageId } });
    },
    onSuccess: (page) => {
      sync.accept(page);
      haptics.success();
      toast("Your page is live", { tone: "success" });
    },
  });

  function publish(): void {
    const { page } = sync.store.getState();
    if (page && visiblePage(page, serverNow()).blocks.length > 0) mutate();
    else toast(NOTHING_TO_PUBLISH, { tone: "danger" });
  }

  return { publish, isPublishing: useIsMutating({ mutationKey }) > 0 };
}
