/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { shortUrl } from "@fingerpost/rules/urls";
import type { VNode } from "preact";

import { BLOCK_WIDTHS, Picture } from "../parts/picture";
import { safeHref } from "../safe-href";
import type { BlockProps, BlockView } from "../scene";

function Photo({ config, scene, shape, lazy }: BlockProps<"photo">): VNode | null {
  const { imageUrl, alt, caption } = config;
  if (!imageUrl) return null;
  const href = safeHref(config.url);
  const figure = (
    <figure>
      <Picture
        scene={scene}
        url={imageUrl}
        alt={alt ?? ""}
        sizes={BLOCK_WIDTHS[shape]}
        lazy={lazy}
      />
      {caption && <figcaption dir="auto">{caption}</figcaption>}
    </figure>
  );
  if (!href) return <div class="surface photo">{figure}</div>;
  return (
    <a
      class="surface photo"
      href={href}
      rel="ugc"
      aria-label={alt || caption ? undefined : shortUrl(href)}
    >
      {figure}
    </a>
  );
}

export const photoView: BlockView<"photo"> = { View: Photo, styles: ["blocks/photo"], tiles: true };
