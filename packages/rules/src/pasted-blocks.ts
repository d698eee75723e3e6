import type { BlockContent } from "./block-types";
import type { PastedLink } from "./pasted-links";

/**
 * The blocks that pasted links add to a page. Those that it has already are left out, so pasting a
 * list again adds only what is missing.
 */
export function pastedBlocks(
  links: readonly PastedLink[],
  page: readonly BlockContent[],
): BlockContent[] {
  const urls = new Set(page.map(({ type, config }) => type === "link" && config.url));
  const headings = new Set(page.map(({ type, config }) => type === "heading" && config.title));
  const blocks: BlockContent[] = [];
  let waitingHeading: string | undefined;

  for (const { heading, ...config } of links) {
    if (heading) waitingHeading = headings.has(heading) ? undefined : heading;
    if (urls.has(config.url)) continue;
    if (waitingHeading) blocks.push({ type: "heading", config: { title: waitingHeading } });
    waitingHeading = undefined;
    blocks.push({ type: "link", config });
  }
  return blocks;
}
