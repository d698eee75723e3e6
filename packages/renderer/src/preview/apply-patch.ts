import { Idiomorph } from "idiomorph";

import type { Patch } from "./messages";

const style = document.head.appendChild(document.createElement("style"));

function morph(element: Element, html: string, morphStyle: "innerHTML" | "outerHTML"): void {
  void Idiomorph.morph(element, html, {
    morphStyle,
    // Focus belongs to the field that the owner is typing in, outside this frame.
    restoreFocus: false,
    callbacks: {
      beforeNodeMorphed: (node) => node.id !== "blocks",
      beforeAttributeUpdated: (name) => name !== "open",
    },
  });
}

function arrange(list: Element, order: string[]): void {
  const kept = new Set(order);
  for (const block of list.querySelectorAll(".block")) if (!kept.has(block.id)) block.remove();
  order.forEach((id, index) => {
    const block = document.getElementById(id);
    const inItsPlace = list.children.item(index);
    if (block && block !== inItsPlace) list.insertBefore(block, inItsPlace);
  });
}

export function applyPatch({ css, body, blocks, order, fonts }: Patch): void {
  for (const { family, base64, weight, unicodeRange } of fonts) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    document.fonts.add(new FontFace(family, bytes, { weight, unicodeRange }));
  }
  if (css) style.textContent = css;
  if (body) morph(document.body, body, "innerHTML");

  const list = document.getElementById("blocks");
  if (!list) return;
  for (const [id, html] of Object.entries(blocks)) {
    const block = document.getElementById(id);
    if (block) morph(block, html, "outerHTML");
    else list.insertAdjacentHTML("beforeend", html);
  }
  if (order) arrange(list, order);
}
