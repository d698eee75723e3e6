import { zoneName } from "@fingerpost/rules/zone-names";

// One cached page serves everyone, in the page's own zone. This puts its slots in the visitor's.
const visitorZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function localSlot(start: Date): string {
  const [weekday, month, , year] = start.toDateString().split(" ");
  const otherYear = start.getFullYear() === new Date().getFullYear() ? "" : ` ${year}`;
  return `${weekday} ${start.getDate()} ${month}${otherYear}, ${start.toTimeString().slice(0, 5)}`;
}

if (visitorZone) {
  for (const input of document.querySelectorAll<HTMLInputElement>(".slots input")) {
    const label = input.nextElementSibling;
    if (label) label.textContent = localSlot(new Date(input.value));
    else input.value = visitorZone;
  }
  for (const hint of document.querySelectorAll(".slots .hint")) {
    hint.textContent = `(${zoneName(visitorZone)}, 24-hour clock)`;
  }
}

// A form that comes back with a fault keeps its chosen time in sight.
for (const chosen of document.querySelectorAll(".slots :checked + span")) {
  const list = chosen.closest(".choices") as Element;
  list.scrollTop += chosen.getBoundingClientRect().top - list.getBoundingClientRect().top - 4;
}
