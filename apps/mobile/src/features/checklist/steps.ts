import type { Page } from "@fingerpost/rules/page";

export type Step = keyof Page["checklist"];

export const STEPS: { step: Step; label: string }[] = [
  { step: "photo", label: "Add a profile photo" },
  { step: "block", label: "Add your first block" },
  { step: "published", label: "Make your page live" },
  { step: "shared", label: "Hand out your link" },
  { step: "firstVisit", label: "Get your first visit" },
];

export function countDone(checklist: Page["checklist"]): number {
  return STEPS.filter(({ step }) => checklist[step]).length;
}
