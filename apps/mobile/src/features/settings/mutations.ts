import type { Page, PageChanges } from "@fingerpost/rules/page";
import { toast } from "@fingerpost/ui";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "../../lib/api";
import { usePageSync } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { useDropFromPages } from "../pages/queries";

type Setting = Pick<PageChanges, "slug" | "timeZone">;

/** Only the server can tell whether a slug is free, so settings skip the edit queue. */
export function useChangeSetting(id: string): UseMutationResult<Page, Error, Setting> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Setting) => api.changePage({ params: { id }, body }),
    onSuccess: usePageSync(id).accept,
    meta: { inlineError: true },
  });
}

export function useUnpublish(id: string): UseMutationResult<Page, Error, void> {
  const api = useApi();
  const sync = usePageSync(id);
  return useMutation({
    mutationFn: () => api.unpublishPage({ params: { id } }),
    onSuccess: (page) => {
      sync.accept(page);
      toast("Your page is no longer live");
    },
  });
}

const PARTED = { deletePage: "Page deleted", leavePage: "You left the page" };

/** Deletes or leaves a page, and clears it from the device. */
export function usePartWith(
  id: string,
  call: keyof typeof PARTED,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const sync = usePageSync(id);
  const dropFromPages = useDropFromPages();
  return useMutation({
    mutationFn: () => api[call]({ params: { id } }),
    onSuccess: () => {
      dropFromPages(id);
      goToPages();
      toast(PARTED[call]);
      return sync.forget();
    },
  });
}
