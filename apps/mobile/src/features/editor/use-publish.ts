import { publishRefusal } from "@fingerpost/rules/visibility";
import { haptics, toast } from "@fingerpost/ui";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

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
      toast("Your page is live", {
        tone: "success",
        action: { label: "Get the link", onPress: () => router.navigate(`/pages/${pageId}/share`) },
      });
    },
  });

  function publish(): void {
    const { page } = sync.store.getState();
    const refusal = page && publishRefusal(page, serverNow());
    if (refusal) toast(refusal, { tone: "danger" });
    else mutate();
  }

  return { publish, isPublishing: useIsMutating({ mutationKey }) > 0 };
}
