// What a list of recycled cells needs in a browser. A part may give what to do after a draw.

import { STEPS } from "../steps";
import { LIFTS_AFTER_PT } from "./geometry";
import type { ListState } from "./use-browser-list";

const SLOT = '[data-testid="block-slot"]';
const ROW = '[data-testid="block-row"]';
const HANDLE = '[data-testid="block-handle"]';
const AT_REST_AFTER_MS = 150;

interface BrowserList {
  element: HTMLElement;
  state(): ListState;
  listening: AddEventListenerOptions;
}

/** A drag must outlive the cell that it began on, and must not end as a click on it. */
export function holdPointer({ element, state, listening }: BrowserList): () => void {
  let press: PointerEvent | undefined;
  let isDown = false;

  function onPointer(event: PointerEvent): void {
    isDown = event.type === "pointerdown";
    if (isDown) press = (event.target as Element).closest(HANDLE) ? event : undefined;
  }
  function onClick(event: MouseEvent): void {
    if (!press || event.detail === 0) return;
    const hasMoved = Math.hypot(event.x - press.x, event.y - press.y) >= LIFTS_AFTER_PT;
    if (hasMoved || state().carried) event.stopPropagation();
  }
  function onCaptureLost(event: PointerEvent): void {
    if (element.hasPointerCapture(event.pointerId)) event.stopPropagation();
  }
  for (const type of ["pointerdown", "pointerup", "pointercancel"] as const) {
    element.addEventListener(type, onPointer, listening);
  }
  element.addEventListener("click", onClick, listening);
  element.addEventListener("lostpointercapture", onCaptureLost, listening);

  return () => {
    if (!press || !isDown || !state().carried?.isHeld) return;
    const isKept = (press.target as Element).hasPointerCapture(press.pointerId);
    if (!isKept) element.setPointerCapture(press.pointerId);
  };
}

export function moveByKeys({ element, state, listening }: BrowserList): () => void {
  /** A row that was moved far has no cell until the list has scrolled after it. */
  let awaitingFocus: string | undefined;

  function returnFocus(): void {
    const row = awaitingFocus && element.querySelector(`[id="${awaitingFocus}"]`);
    if (!row) return;
    awaitingFocus = undefined;
    if (row.matches(":focus-within")) return;
    row.querySelector<HTMLElement>(HANDLE)?.focus({ preventScroll: true });
  }

  function onKeyDown(event: KeyboardEvent): void {
    const target = event.target as HTMLElement;
    const id = awaitingFocus ?? target.closest(ROW)?.id;
    const step = STEPS.find(({ key }) => key === event.key);
    if (!id || !step || !(event.altKey || target.matches(HANDLE))) return;
    event.preventDefault();
    awaitingFocus = id;
    state().actions.step(id, step.to, { withSection: event.shiftKey });
    requestAnimationFrame(returnFocus);
  }
  element.addEventListener("keydown", onKeyDown, listening);
  return returnFocus;
}

/** FlashList reuses its cells in no order, while Tab and screen readers follow the document's. */
export function keepReadingOrder({ element, state, listening }: BrowserList): () => void {
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function sortCells(): void {
    const { rows, carried } = state();
    const drawn = new Map(
      [...element.querySelectorAll(ROW)].map((row) => [row.id, row.closest(SLOT)]),
    );
    const cells = rows.flatMap(({ id }) => drawn.get(id) ?? []);
    if (carried || [...drawn.values()].every((cell, index) => cell === cells[index])) return;
    // The cell in use stays put, since moving an element takes its focus and its click away.
    const [inUse] = [":active", ":focus-within", "*"].flatMap((use) =>
      cells.filter((cell) => cell.matches(use)),
    );
    inUse?.before(...cells.slice(0, cells.indexOf(inUse)));
    inUse?.after(...cells.slice(cells.indexOf(inUse) + 1));
  }
  document.addEventListener("keydown", ({ key }) => key === "Tab" && sortCells(), listening);

  return () => {
    clearTimeout(restTimer);
    restTimer = setTimeout(sortCells, AT_REST_AFTER_MS);
  };
}

export function selectByShift({ element, state, listening }: BrowserList): void {
  function onClick(event: MouseEvent): void {
    const id = event.shiftKey && (event.target as Element).closest(ROW)?.id;
    if (!id) return;
    event.stopPropagation();
    state().actions.selectThrough(id);
  }
  element.addEventListener("click", onClick, listening);
}
