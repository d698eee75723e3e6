/** A sheet that gives way to the next one takes the focused control with it. */
export function takeLostFocus(panel: unknown): void {
  if (panel instanceof HTMLElement && document.activeElement === document.body) panel.focus();
}
