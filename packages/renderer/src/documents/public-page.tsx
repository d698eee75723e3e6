/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VisiblePage } from "@fingerpost/rules/visibility";

import { CARD_SIZE } from "../card-size";
import { htmlDocument } from "../html-document";
import { pageParts } from "../page-parts";
import type { RenderedDocument, RenderOptions } from "../scene";

interface PublicOptions extends RenderOptions {
  /** The short link. */
  url: string;
  /** The picture that chat apps show beside the link. */
  cardUrl: string;
  arrangement: string;
}

export function publicPage(page: VisiblePage, options: PublicOptions): RenderedDocument {
  const { url, cardUrl, arrangement } = options;
  const { css, body, blocks, views } = pageParts(page, options);
  const description = page.bio.replace(/\s+/g, " ") || `Links from ${page.title}`;
  return htmlDocument({
    title: page.title,
    design: page,
    css,
    body: body(blocks.map(({ html }) => html).join(""), { page: page.id, arrangement }),
    scripts: ["counting", ...views.flatMap(({ scripts = [] }) => scripts)],
    leadsToPayment: views.some((view) => view.leadsToPayment),
    head: (
      <>
        <meta name="description" content={description} />
        <link rel="canonical" href={url} />
        <meta property="og:type" content="website" />
        <meta property="og:title" content={page.title} />
        <meta property="og:description" content={description} />
        <meta property="og:url" content={url} />
        <meta property="og:image" content={cardUrl} />
        <meta property="og:image:width" content={String(CARD_SIZE.width)} />
        <meta property="og:image:height" content={String(CARD_SIZE.height)} />
        <meta name="twitter:card" content="summary_large_image" />
        <meta name="format-detection" content="telephone=no" />
      </>
    ),
  });
}
