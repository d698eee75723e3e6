import { MOVING_BACKGROUNDS } from "@fingerpost/rules/design/backgrounds";
import { FONTS } from "@fingerpost/rules/design/fonts";
import type { Page } from "@fingerpost/rules/page";
import { Banner } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUser } from "../../lib/session";
import { useIsCramped } from "../editor/use-is-cramped";
import type { Designer } from "./use-design";

/** Says that the preview holds choices that visitors don't get, and what would change that. */
export function TrialBanner({ page, designer }: { page: Page; designer: Designer }): ReactNode {
  const { tried, planNeeded, choose, stopTrying } = designer;
  const paysForPlan = useUser().id === page.ownerId;
  const isCramped = useIsCramped();
  const names = [
    tried.font && FONTS[tried.font].name,
    tried.background?.kind === "animated" && MOVING_BACKGROUNDS[tried.background.value].name,
  ].filter(Boolean);
  if (names.length === 0) return null;

  const named = names.join(" and ");
  const plan = planNeeded(tried);
  if (!plan) {
    return (
      <Banner
        tone="success"
        message={`The plan now includes ${named}.`}
        action={{ label: "Apply", onPress: () => choose(tried) }}
        onDismiss={stopTrying}
      />
    );
  }

  const reason = `${named} ${names.length === 1 ? "needs" : "need"} ${plan}`;
  const seePlans = (): void =>
    router.navigate({ pathname: "/plan", params: { reason: `${reason}.` } });
  return (
    <Banner
      tone="accent"
      icon="lock"
      title={isCramped ? `Needs ${plan}` : reason}
      message={paysForPlan ? "Preview only" : `Preview only. Ask ${page.ownerEmail}.`}
      action={paysForPlan ? { label: "See plans", onPress: seePlans } : undefined}
      onDismiss={stopTrying}
    />
  );
}
