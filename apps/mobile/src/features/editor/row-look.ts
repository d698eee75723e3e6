import { tz } from "@date-fns/tz";
import { blockTitle } from "@fingerpost/rules/block-types";
import { sectionsOf } from "@fingerpost/rules/sections";
import { MAX_TITLE_CHARACTERS } from "@fingerpost/rules/limits";
import { picturesIn } from "@fingerpost/rules/media";
import type { Block, Page } from "@fingerpost/rules/page";
import { planAt, PLANS } from "@fingerpost/rules/plans";
import { freeSlots } from "@fingerpost/rules/slots";
import { countOf } from "@fingerpost/rules/text";
import { type HiddenReason, hiddenReasons } from "@fingerpost/rules/visibility";
import type { IconName } from "@fingerpost/ui";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { useWindowDimensions } from "react-native";

import { kindOf } from "../block-form/block-kinds";
import { useTakenRanges } from "../sales/queries";
import { tapsLine, useBlockTaps } from "../stats/use-block-taps";
import type { Listed } from "./editor";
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
  /** Null for a row with nothing to fold. */
  isFolded: boolean | null;
  titleLines: number;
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
      return page.role === "owner" ? "Connect payments to show" : "Payments aren't connected";
    case "pastBlockLimit":
      return `Over the ${PLANS[planAt(page, now)].name} block limit`;
    case "pastSellingLimit":
      return `Over the ${PLANS[planAt(page, now)].name} selling limit`;
  }
}

/** Rows are numbered when a search leaves their neighbours out. */
export function useRowLooks(page: Page, { under, isFiltered }: Listed): (block: Block) => RowLook {
  const isCramped = useIsCramped();
  const taps = useBlockTaps(page.id);
  const now = usePageTime(page);
  const reasons = hiddenReasons(page, now);
  const sections = sectionsOf(page.blocks);
  const taken = useTakenRanges(page);
  // Large type leaves no room for a third line.
  const titleLines = useWindowDimensions().fontScale > 1 ? 1 : 2;

  function detailOf(block: Block): string {
    const until = block.showUntil && `Until ${when(block.showUntil, page, now)}`;
    const { summary, price } = kindOf(block.type);
    const figures = taps?.get(block.id);
    const fact = figures?.taps ? tapsLine(figures) : summary(block.config, page);
    return [until, price?.(block.config), fact].filter(Boolean).join(" · ");
  }

  return (block) => {
    const reason = reasons.get(block.id);
    const isFull = block.type === "booking" && freeSlots(block.config, now, taken).length === 0;
    const whileShown = isFull ? "No times left to book" : detailOf(block);
    const folded = under.get(block.id);
    const detail = [
      isFiltered && `No. ${block.position + 1}`,
      reason ? whyHidden(reason, block, page, now) : whileShown,
      folded && countOf(folded.length, "block"),
    ];
    return {
      title: blockTitle(block).slice(0, MAX_TITLE_CHARACTERS),
      detail: detail.filter(Boolean).join(" · "),
      icon: isCramped ? null : kindOf(block.type).icon,
      picture: picturesIn(block.config)[0] ?? null,
      isHeading: block.type === "heading",
      isFolded: !isFiltered && sections.get(block.id)?.length ? folded !== undefined : null,
      titleLines,
      isShown: !reason,
      isHidden: block.hidden,
      needsAttention: reason ? !OWNERS_CHOICES.includes(reason) : isFull,
    };
  };
}
