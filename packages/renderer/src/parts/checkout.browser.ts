const SECOND_TRY_MS = 15_000;

// A second press would start a second order, or find the slot taken by the first.
for (const button of document.querySelectorAll<HTMLButtonElement>(".checkout button")) {
  const enable = (): void => void (button.disabled = false);
  button.form?.addEventListener("submit", () => {
    button.disabled = true;
    setTimeout(enable, SECOND_TRY_MS);
  });
  addEventListener("pageshow", enable);
}
