import type { BlockLabels } from "@fingerpost/renderer/preview/messages";
import type { Page } from "@fingerpost/rules/page";
import { useState } from "react";

import { useBlockLabels } from "../stats/use-block-labels";

interface Choices {
  layer: "page" | "stats";
  width: "phone" | "desktop";
  asOf: Date | null;
}

export interface PreviewView extends Choices {
  isScheduled: boolean;
  labels: BlockLabels | undefined;
  statsCaption: string;
  choose(changed: Partial<Choices>): void;
}

/** How the owner has chosen to look at the page. */
export function usePreviewView(pageId: string, page: Page | undefined): PreviewView {
  const [choices, setChoices] = useState<Choices>({ layer: "page", width: "phone", asOf: null });
  const showsStats = choices.layer === "stats";
  const { labels, caption } = useBlockLabels(pageId, showsStats);
  const isScheduled = page?.blocks.some((block) => block.showFrom ?? block.showUntil) ?? false;
  return {
    ...choices,
    // Without a schedule there is no control with which to come back to now.
    asOf: isScheduled ? choices.asOf : null,
    isScheduled,
    labels: showsStats ? labels : undefined,
    statsCaption: caption,
    choose: (changed) => setChoices((before) => ({ ...before, ...changed })),
  };
}
