import type { Page } from "@fingerpost/rules/page";
import { haptics, toast } from "@fingerpost/ui";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { RefObject } from "react";
import type { View } from "react-native";

import { useApi } from "../../lib/api";
import { usePageSync } from "../../lib/edits/use-page";
import { openLink } from "../../lib/open-link";
import { sharePng } from "../../lib/share-file";
import { showError } from "../../lib/show-error";
import { capturePng } from "./capture-png";
import { shareLink } from "./share-sheet";

/** The ways to hand out a page's link. Copying or sending it ticks the checklist's step. */
export function useLinkSharing(page: Page): Record<"copy" | "open" | "send", () => void> {
  const markShared = useMarkShared(page);

  async function copy(): Promise<void> {
    if (!(await setStringAsync(page.url))) {
      return toast("Couldn't copy. Select the link and copy it yourself.", { tone: "danger" });
    }
    haptics.success();
    toast("Link copied", { tone: "success" });
    markShared();
  }

  async function send(): Promise<void> {
    if (await shareLink(page.title, page.url)) markShared();
  }

  return {
    copy: () => void copy().catch(showError),
    open: () => void openLink(page.url).catch(showError),
    send: () => void send().catch(showError),
  };
}

export function useSaveCode(
  page: Page,
  code: RefObject<View | null>,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => sharePng(`${page.slug}-qr.png`, await capturePng(code)),
    onSuccess: useMarkShared(page),
  });
}

function useMarkShared({ id, checklist }: Page): () => void {
  const api = useApi();
  const { mutate } = useMutation({
    mutationFn: () => api.markPageShared({ params: { id } }),
    onSuccess: usePageSync(id).accept,
    // Sharing works offline, so the tick waits for a connection and never complains.
    networkMode: "online",
    retry: 2,
    meta: { inlineError: true },
  });
  return () => {
    if (!checklist.shared) mutate();
  };
}
