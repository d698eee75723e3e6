import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef } from "react";

import { STEPS } from "../steps";
import type { ListKeyboardOptions } from "./use-list-keyboard";

const ROW = '[data-testid="block-row"]';
const HANDLE = '[data-testid="block-handle"]';
const AT_REST_AFTER_MS = 150;

/**
 * FlashList reuses its cells in no order, while Tab and screen readers follow the document's. The
 * cell in use stays put, since moving an element takes its focus and its click away.
 */
function putInReadingOrder({ container, rows, carried }: ListKeyboardOptions): void {
  const list = container.current as HTMLElement | null;
  if (!list || carried) return;
  const drawn = new Map([...list.querySelectorAll(ROW)].map((row) => [row.id, row.parentElement]));
  const cells = rows.flatMap(({ id }) => drawn.get(id) ?? []);
  if ([...drawn.values()].every((cell, index) => cell === cells[index])) return;
  const inUse = [":active", ":focus-within", "*"].flatMap((state) =>
    cells.filter((cell) => cell.matches(state)),
  )[0];
  inUse?.before(...cells.slice(0, cells.indexOf(inUse)));
  inUse?.after(...cells.slice(cells.indexOf(inUse) + 1));
}

function returnFocus(awaitingFocus: RefObject<string | null>): void {
  const row = awaitingFocus.current && document.getElementById(awaitingFocus.current);
  if (!row) return;
  awaitingFocus.current = null;
  if (row.matches(":focus-within")) return;
  row.querySelector<HTMLElement>(HANDLE)?.focus({ preventScroll: true });
}

export function useListKeyboard(options: ListKeyboardOptions): () => void {
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });
  /** A row that was moved far has no cell until the list has scrolled after it. */
  const awaitingFocus = useRef<string | null>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      if (event.key === "Tab") return putInReadingOrder(latest.current);
      const target = event.target as HTMLElement;
      const id = awaitingFocus.current ?? target.closest(ROW)?.id;
      const step = STEPS.find(({ key }) => key === event.key);
      if (!id || !step || !(event.altKey || target.matches(HANDLE))) return;
      event.preventDefault();
      awaitingFocus.current = id;
      latest.current.actions.step(id, step.to, { withSection: event.shiftKey });
      requestAnimationFrame(() => returnFocus(awaitingFocus));
    }
    document.addEventListener("keydown", onKeyDown, true);
    return () => document.removeEventListener("keydown", onKeyDown, true);
  }, []);

  return useCallback(() => {
    returnFocus(awaitingFocus);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => putInReadingOrder(latest.current), AT_REST_AFTER_MS);
  }, []);
}
