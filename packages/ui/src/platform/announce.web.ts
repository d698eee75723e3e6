const LINGER_MS = 5000;

// Screen readers only watch live regions that were in the document before their text changed.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(message: string): void {
  const line = document.createElement("p");
  line.textContent = message;
  region.replaceChildren(line);
  setTimeout(() => line.remove(), LINGER_MS);
}
