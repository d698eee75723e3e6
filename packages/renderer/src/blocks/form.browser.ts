import { submissionFrom } from "@fingerpost/rules/posted-form";

import type { Attempt } from "../scene";

type Refusal = Attempt["error"];

const TIMEOUT_MS = 15_000;

// Old in-app browsers and plain-http pages lack crypto.randomUUID.
function newId(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    (Number(crypto.getRandomValues(new Uint8Array(1))) % 16).toString(16),
  );
}

async function post(submission: object): Promise<Refusal> {
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch("/submissions", {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(submission),
      signal: timeout.signal,
    });
    const { id, error } = await response.json();
    if (id || error) return error;
  } catch {
    // An answer that is not ours, such as a Wi-Fi login page, counts as none.
  }
  return { message: "Not sent yet. Check your connection and try again." };
}

/** Puts each message beside its field, and any other above the button. */
function showRefusal(form: HTMLFormElement, refusal: Refusal): void {
  let firstWrong: HTMLElement | undefined;
  for (const control of form.querySelectorAll<HTMLInputElement>(".field > [name]")) {
    const message = refusal?.fields?.[control.name] ?? "";
    control.setAttribute("aria-invalid", String(message !== ""));
    if (control.nextElementSibling) control.nextElementSibling.textContent = message;
    if (message) firstWrong ??= control;
  }
  firstWrong?.focus();

  const lacksAField = Object.keys(refusal?.fields ?? {}).some((path) => path.includes("."));
  const general = lacksAField ? "This form has changed. Reload the page." : refusal?.message;
  for (const notice of form.querySelectorAll(".notice")) {
    notice.textContent = firstWrong ? "" : (general ?? "");
  }
}

function sendInPlace(response: Element): void {
  const form = response.firstElementChild as HTMLFormElement;
  const thanks = response.lastElementChild as HTMLElement;
  const button = form.lastElementChild as HTMLButtonElement;
  // The same answers go again under the same id, in case they arrived and only the reply was lost.
  let unsent = { answers: "", id: "" };

  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    const submission = submissionFrom(new FormData(form));
    const answers = JSON.stringify(submission);
    if (answers !== unsent.answers) unsent = { answers, id: newId() };

    button.disabled = true;
    const refusal = await post({ ...submission, id: unsent.id });
    button.disabled = false;
    button.focus();
    showRefusal(form, refusal);
    if (refusal) return;

    unsent.answers = "";
    form.reset();
    response.classList.add("sent");
    thanks.focus();
  });

  thanks.lastElementChild?.addEventListener("click", (event) => {
    event.preventDefault();
    response.classList.remove("sent");
    form.querySelector<HTMLElement>("[name]")?.focus();
  });
}

document.querySelectorAll(".response").forEach(sendInPlace);
