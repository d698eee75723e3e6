import type { VisiblePage } from "@fingerpost/rules/visibility";

import { type WebFont, webFontsFor } from "../fonts";
import { pageParts } from "../page-parts";
import type { RenderOptions } from "../scene";
import type { BlockLabels, FromFrame, Patch, TapTarget, ToFrame } from "./messages";

interface PreviewHost {
  /** Sends text to the frame that holds `PREVIEW_SHELL`. */
  post(text: string): void;
  /** Gives one of `FONT_ASSETS` as base64. */
  loadFont(file: string): Promise<string>;
  onTap(target: TapTarget): void;
}

export interface PreviewFeed {
  show(page: VisiblePage, options: RenderOptions): void;
  /** Scrolls to a block and unfolds it; null folds it again. */
  reveal(blockId: string | null): void;
  label(labels: BlockLabels | null): void;
  /** Takes each message that the frame sends. */
  receive(text: string): void;
}

interface Drawing {
  css: string;
  body: string;
  blocks: Map<string, string>;
  fonts: WebFont[];
}

function draw(page: VisiblePage, options: RenderOptions): Drawing {
  const parts = pageParts(page, options);
  const body = parts.body("");
  const blocks = new Map(parts.blocks.map(({ id, html }) => [id, html]));
  const fonts = webFontsFor(page.font, body + [...blocks.values()].join(""));
  return { css: parts.css, body, blocks, fonts };
}

function changesBetween(shown: Drawing | undefined, wanted: Drawing): Omit<Patch, "fonts"> {
  const order = [...wanted.blocks.keys()];
  const sameOrder = shown && order.join() === [...shown.blocks.keys()].join();
  return {
    css: wanted.css === shown?.css ? undefined : wanted.css,
    body: wanted.body === shown?.body ? undefined : wanted.body,
    order: sameOrder ? undefined : order,
    blocks: Object.fromEntries(
      [...wanted.blocks].filter(([id, html]) => html !== shown?.blocks.get(id)),
    ),
  };
}

function isEmpty({ css, body, order, blocks, fonts }: Patch): boolean {
  return !css && !body && !order && fonts.length === 0 && Object.keys(blocks).length === 0;
}

/** The app's end of a preview: renders the page, and posts the frame whatever it lacks. */
export function createPreviewFeed(host: PreviewHost): PreviewFeed {
  const loading = new Set<string>();
  // Null is a font that would not load; the system's own then shows.
  const loaded = new Map<string, string | null>();
  let frame: { shown?: Drawing; fonts: Set<string> } | undefined;
  let wanted: Drawing | undefined;
  let labels: BlockLabels = {};
  let revealed: string | null = null;

  function send(message: ToFrame): void {
    if (frame) host.post(JSON.stringify(message));
  }

  async function load(file: string): Promise<void> {
    if (loading.has(file)) return;
    loading.add(file);
    loaded.set(file, await host.loadFont(file).catch(() => null));
    flush();
    loading.delete(file);
  }

  function flush(): void {
    if (!wanted) return;
    for (const { file } of wanted.fonts) if (!loaded.has(file)) void load(file);
    // A new font goes with the page that uses it, so that no other flashes in between.
    if (!frame || wanted.fonts.some(({ file }) => !loaded.has(file))) return;

    const patch: Patch = { ...changesBetween(frame.shown, wanted), fonts: [] };
    for (const font of wanted.fonts) {
      const base64 = loaded.get(font.file);
      if (!base64 || frame.fonts.has(font.file)) continue;
      frame.fonts.add(font.file);
      patch.fonts.push({ ...font, base64 });
    }
    frame.shown = wanted;
    if (!isEmpty(patch)) send({ type: "patch", ...patch });
  }

  return {
    show(page, options) {
      wanted = draw(page, options);
      for (const { file } of wanted.fonts) if (loaded.get(file) === null) void load(file);
      flush();
    },
    reveal(blockId) {
      revealed = blockId;
      send({ type: "reveal", blockId });
    },
    label(next) {
      labels = next ?? {};
      send({ type: "label", labels });
    },
    receive(text) {
      const message = JSON.parse(text) as FromFrame;
      if (message.type === "tap") return host.onTap(message.target);
      frame = { fonts: new Set() };
      flush();
      send({ type: "label", labels });
      send({ type: "reveal", blockId: revealed });
    },
  };
}
