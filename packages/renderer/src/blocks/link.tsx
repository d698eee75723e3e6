/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { shortUrl } from "@fingerpost/rules/urls";
import type { VNode } from "preact";

import { Face } from "../parts/face";
import { safeHref } from "../safe-href";
import type { BlockProps, BlockView } from "../scene";

function Link(block: BlockProps<"link">): VNode {
  const { title, url, imageUrl } = block.config;
  const site = block.shape === "card" ? shortUrl(url).split(/[/?#]/, 1)[0] : undefined;
  return (
    <a class="surface face" href={safeHref(url)} rel="ugc" dir="auto">
      <Face block={block} title={title} detail={site} imageUrl={imageUrl} />
    </a>
  );
}

export const linkView: BlockView<"link"> = { View: Link, tiles: true };
