import type { Block } from "@fingerpost/rules/page";
import { useReducedMotion } from "@fingerpost/ui";
import { type Ref, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from "react";

import type { BlockListHandle } from "../editor";
import { ROW_GAP_PT, within } from "./geometry";
import type { ListFrame } from "./use-list-frame";

/** The header, the footer and the rows are measured a few frames after the change that moves them. */
const SETTLES_WITHIN_MS = 700;

interface Options {
  rows: Block[];
  pitch: number;
  query: string | null;
}

/**
 * Scrolls to a row that is asked for, to the top for each search, and back after it. Gives what to
 * call when one of the list's measures has changed.
 */
export function useListScroll(
  ref: Ref<BlockListHandle>,
  { list, scrollY, rowsTop, height }: ListFrame,
  { rows, pitch, query }: Options,
): () => void {
  const isStill = useReducedMotion();
  const latest = useRef({ scroll: () => {}, until: 0 });
  const beforeSearch = useRef<number | null>(null);

  function scrollTo(offsetOf: () => number, { mayGlide = false } = {}): void {
    function scroll(): void {
      const offset = offsetOf();
      const animated = mayGlide && !isStill && Math.abs(offset - scrollY.get()) < height.get();
      if (offset !== scrollY.get()) list.current?.scrollToOffset({ offset, animated });
    }
    latest.current = { scroll, until: performance.now() + SETTLES_WITHIN_MS };
    scroll();
  }

  const followSearch = useEffectEvent((sought: string | null) => {
    const left = beforeSearch.current;
    beforeSearch.current = sought === null ? null : (left ?? scrollY.get());
    if (sought) scrollTo(() => 0);
    else if (sought === null && left !== null) scrollTo(() => left);
  });
  useLayoutEffect(() => followSearch(query), [query]);

  useImperativeHandle(ref, () => ({
    reveal(id) {
      const index = rows.findIndex((row) => row.id === id);
      if (index === -1) return;
      const offsetOf = (): number => {
        const top = rowsTop.get() + index * pitch;
        return within(scrollY.get(), top + pitch - height.get(), top - ROW_GAP_PT);
      };
      scrollTo(offsetOf, { mayGlide: true });
    },
  }));

  return () => {
    if (performance.now() < latest.current.until) latest.current.scroll();
  };
}
