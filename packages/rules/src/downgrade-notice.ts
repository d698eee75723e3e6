import { designFeatures } from "./design/choices";
import { hasFeature, type PlanId, PLANS } from "./plans";
import { countOf } from "./text";
import { hiddenReasons, type PageContent } from "./visibility";

interface Downgrade {
  from: PlanId;
  to: PlanId;
  unpublished: { title: string }[];
  /** The pages that stay published, already on the new plan. */
  kept: PageContent[];
}

function changesTo(page: PageContent, now: Date): string[] {
  const pastLimit = [...hiddenReasons(page, now).values()].filter(
    (reason) => reason === "pastBlockLimit" || reason === "pastSellingLimit",
  );
  const locked = designFeatures(page).filter(({ feature }) => !hasFeature(page.plan, feature));
  return [
    ...(pastLimit.length > 0 ? [`no longer shows ${countOf(pastLimit.length, "block")}`] : []),
    ...locked.map(({ field }) => `shows the default ${field}`),
  ].map((change) => `“${page.title}” ${change}.`);
}

/** What an owner is told, in the app and by mail. */
export function downgradeNotice(
  { from, to, unpublished, kept }: Downgrade,
  now: Date,
): { title: string; text: string } {
  const lostWebhooks = hasFeature(from, "webhooks") && !hasFeature(to, "webhooks");
  const lines = [
    ...unpublished.map(({ title }) => `“${title}” was unpublished.`),
    ...(unpublished.length > 0 ? ["To swap pages, unpublish one and publish another."] : []),
    ...kept.flatMap((page) => changesTo(page, now)),
    ...(lostWebhooks ? ["Form webhooks are paused."] : []),
    "Nothing was deleted.",
  ];
  return {
    title: `Your plan changed from ${PLANS[from].name} to ${PLANS[to].name}`,
    text: lines.join("\n"),
  };
}
