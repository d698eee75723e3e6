/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { BLOCK_TYPES, type BlockType } from "@fingerpost/rules/block-types";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import { clsx } from "clsx";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";

import { BLOCK_VIEWS } from "./block-views";
import { Backdrop } from "./parts/backdrop";
import { Footer } from "./parts/footer";
import { Profile } from "./parts/profile";
import type { BlockProps, BlockView, RenderOptions, Scene } from "./scene";
import { shapesOf } from "./shapes";
import { stylesheetFor } from "./stylesheet";

const BLOCKS_ON_FIRST_SCREEN = 4;

/** What both the public page and the preview are put together from. */
export interface PageParts {
  css: string;
  /** The body's markup around the blocks' own. */
  body(blocksHtml: string, counted?: { page: string; arrangement: string }): string;
  blocks: { id: string; html: string }[];
  views: Omit<BlockView<BlockType>, "View">[];
}

function Block<Type extends BlockType>({
  type,
  ...props
}: BlockProps<Type> & { type: Type }): VNode {
  const { View }: BlockView<Type> = BLOCK_VIEWS[type];
  return (
    <div id={props.id} class={clsx("block", props.shape)} data-type={type}>
      <View {...props} />
    </div>
  );
}

export function pageParts(page: VisiblePage, options: RenderOptions): PageParts {
  const { now, taken = [], resolvePicture = (url) => url, attempt } = options;
  const { id: pageId, slug, timeZone } = page;
  const scene: Scene = { pageId, slug, timeZone, now, taken, resolvePicture };
  const shapes = shapesOf(page);
  // In the order of the types, so that moving a block never reorders the styles.
  const views = BLOCK_TYPES.filter((type) => page.blocks.some((block) => block.type === type)).map(
    (type) => BLOCK_VIEWS[type],
  );

  return {
    views,
    css: stylesheetFor(page, [
      "styles/page",
      `layouts/${page.layout}`,
      ...views.flatMap(({ styles = [] }) => styles),
    ]),
    blocks: page.blocks.map((block, index) => ({
      id: block.id,
      html: renderToString(
        <Block
          {...block}
          scene={scene}
          shape={shapes[index] ?? "row"}
          lazy={index >= BLOCKS_ON_FIRST_SCREEN}
          attempt={attempt?.blockId === block.id ? attempt : undefined}
        />,
      ),
    })),
    body: (blocksHtml, counted) =>
      renderToString(
        <>
          <Backdrop background={page.background} resolvePicture={resolvePicture} />
          <main data-page={counted?.page} data-arrangement={counted?.arrangement}>
            <Profile page={page} scene={scene} />
            <div id="blocks" dangerouslySetInnerHTML={{ __html: blocksHtml }} />
          </main>
          <Footer slug={slug} />
        </>,
      ),
  };
}
