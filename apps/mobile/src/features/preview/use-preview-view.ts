import type { BlockLabels } from "@fingerpost/renderer/preview/messages";
import type { Page } from "@fingerpost/rules/page";
import { useState } from "react";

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
export function usePreviewView(_pageId: string, page: Page | undefined): PreviewView {
  const [choices, setChoices] = useState<Choices>({ layer: "page", width: "phone", asOf: null });
  const isScheduled = page?.blocks.some((block) => block.showFrom ?? block.showUntil) ?? false;
  return {
    ...choices,
    // Without a schedule there is no control with which to come back to now.
    asOf: isScheduled ? choices.asOf : null,
    isScheduled,
    labels: undefined,
    statsCaption: "",
    choose: (changed) => setChoices((before) => ({ ...before, ...changed })),
  };
}
