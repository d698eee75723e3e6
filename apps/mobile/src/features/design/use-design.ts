import { type Design, designFeatures } from "@fingerpost/rules/design/choices";
import type { Page } from "@fingerpost/rules/page";
import { FEATURES, hasFeature, planAt, PLANS } from "@fingerpost/rules/plans";
import { allowedDesign } from "@fingerpost/rules/visibility";
import { haptics } from "@fingerpost/ui";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { usePageSync } from "../../lib/edits/use-page";
import { changedKeys } from "../block-form/form-values";
import { usePageTime } from "../editor/use-page-time";
import { useDesignDraft } from "../preview/drafts";

type Choice = Partial<Design>;

export interface Designer {
  /** What visitors get. */
  saved: Design;
  /** Choices that the plan locked. Only the preview has them. */
  tried: Choice;
  shown: Design;
  /** The name of the plan that a choice needs, when the page's own is not enough. */
  planNeeded(choice: Choice): string | undefined;
  /** Saves a choice, or only tries it when it is locked. */
  choose(choice: Choice): void;
  stopTrying(): void;
}

const NOTHING: Choice = {};

export function useDesign(page: Page): Designer {
  const sync = usePageSync(page.id);
  const plan = planAt(page, usePageTime(page));
  const saved = allowedDesign(page, plan);
  const [tried, setTried] = useState(NOTHING);
  // Beside the Editor, the preview must be what visitors see.
  useDesignDraft(page.id, useIsFocused() ? tried : NOTHING);

  function planNeeded(choice: Choice): string | undefined {
    const locked = designFeatures(choice).filter(({ feature }) => !hasFeature(plan, feature));
    const dearest = locked.at(-1);
    return dearest && PLANS[FEATURES[dearest.feature].from].name;
  }

  function choose(choice: Choice): void {
    haptics.tick();
    if (planNeeded(choice)) return setTried({ ...tried, ...choice });
    setTried(Object.fromEntries(Object.entries(tried).filter(([field]) => !(field in choice))));
    const changes = changedKeys<Design>(page, { ...page, ...choice });
    if (Object.keys(changes).length > 0) sync.edit({ kind: "changePage", changes });
  }

  const stopTrying = (): void => setTried(NOTHING);
  return { saved, tried, shown: { ...saved, ...tried }, planNeeded, choose, stopTrying };
}
