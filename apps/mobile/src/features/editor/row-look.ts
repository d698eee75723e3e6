import { tz } from "@date-fns/tz";
import { blockTitle } from "@fingerpost/rules/block-types";
import { MAX_TITLE_CHARACTERS } from "@fingerpost/rules/limits";
import { picturesIn } from "@fingerpost/rules/media";
import type { Block, Page } from "@fingerpost/rules/page";
import { planAt, PLANS } from "@fingerpost/rules/plans";
import { type HiddenReason, hiddenReasons } from "@fingerpost/rules/visibility";
import type { IconName } from "@fingerpost/ui";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";

import { kindOf } from "../block-form/block-kinds";
import { tapsLine, useBlockTaps } from "../stats/use-block-taps";
import { useIsCramped } from "./use-is-cramped";
import { usePageTime } from "./use-page-time";

/** A row in plain values, so that it is drawn again only when one of them changes. */
export interface RowLook {
  title: string;
  detail: string;
  /** Null where the words need its room. */
  icon: IconName | null;
  picture: string | null;
  isHeading: boolean;
  /** Whether visitors see it now, which takes more than not being hidden. */
  isShown: boolean;
  isHidden: boolean;
  needsAttention: boolean;
}

const OWNERS_CHOICES: HiddenReason[] = ["hidden", "notYet", "ended"];

function when(time: string | null, page: Page, now: Date): string {
  if (time === null) return "";
  const zone = { in: tz(page.timeZone) };
  if (isSameDay(time, now, zone)) return format(time, "HH:mm 'today'", zone);
  return format(time, isSameYear(time, now, zone) ? "EEE d MMM" : "d MMM yyyy", zone);
}

function whyHidden(reason: HiddenReason, block: Block, page: Page, now: Date): string {
  switch (reason) {
    case "hidden":
      return "Hidden";
    case "notYet":
      return `Shows from ${when(block.showFrom, page, now)}`;
    case "ended":
      return `Ended ${when(block.showUntil, page, now)}`;
    case "paymentsInactive":
      return "Connect payments to show";
    case "pastBlockLimit":
      return `Over the ${PLANS[planAt(page, now)].name} block limit`;
    case "pastSellingLimit":
      return `Over the ${PLANS[planAt(page, now)].name} selling limit`;
  }
}

/** Rows are `numbered` when their neighbours are left out, as in a search. */
export function useRowLooks(
  page: Page,
  { numbered }: { numbered: boolean },
): (block: Block) => RowLook {
  const isCramped = useIsCramped();
  const taps = useBlockTaps(page.id);
  const now = usePageTime(page);
  const reasons = hiddenReasons(page, now);

  function detailOf(block: Block): string {
    const until = block.showUntil && `Until ${when(block.showUntil, page, now)}`;
    const { summary, price } = kindOf(block.type);
    const figures = taps?.get(block.id);
    const facts = figures?.taps
      ? [price?.(block.config), tapsLine(figures)]
      : [summary(block.config, page)];
    return [until, ...facts].filter(Boolean).join(" · ");
  }

  return (block) => {
    const reason = reasons.get(block.id);
    const detail = reason ? whyHidden(reason, block, page, now) : detailOf(block);
    return {
      title: blockTitle(block).slice(0, MAX_TITLE_CHARACTERS),
      detail: numbered ? `No. ${block.position + 1} · ${detail}` : detail,
      icon: isCramped ? null : kindOf(block.type).icon,
      picture: picturesIn(block.config)[0] ?? null,
      isHeading: block.type === "heading",
      isShown: !reason,
      isHidden: block.hidden,
      needsAttention: reason !== undefined && !OWNERS_CHOICES.includes(reason),
    };
  };
}
