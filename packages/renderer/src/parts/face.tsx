/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

import type { BlockProps } from "../scene";
import { BLOCK_WIDTHS, Picture } from "./picture";

interface FaceProps {
  block: Pick<BlockProps, "scene" | "shape" | "lazy">;
  title: string;
  /** A second line, such as a price. */
  detail?: string;
  imageUrl?: string | null;
  /** A verb drawn as a small button. */
  action?: string;
}

/** What a link or a closed block shows. It goes inside a `.face`, whose direction it follows. */
export function Face({ block, title, detail, imageUrl, action }: FaceProps): VNode {
  const { scene, shape, lazy } = block;
  const sizes = shape === "row" ? "64px" : BLOCK_WIDTHS[shape];
  return (
    <>
      {imageUrl && <Picture scene={scene} url={imageUrl} sizes={sizes} lazy={lazy} />}
      <span class={action ? "words offer" : "words"}>
        {title}
        {detail && <small dir="auto"> {detail}</small>}
      </span>
      {action && <span class="action"> {action}</span>}
    </>
  );
}
