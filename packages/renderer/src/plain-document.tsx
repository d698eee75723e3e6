/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_DESIGN, type Design } from "@fingerpost/rules/design/choices";
import type { ComponentChildren } from "preact";
import { renderToString } from "preact-render-to-string";

import { htmlDocument } from "./html-document";
import { Backdrop } from "./parts/backdrop";
import { Footer } from "./parts/footer";
import type { RenderedDocument, ScriptName, StyleName } from "./scene";
import { stylesheetFor } from "./stylesheet";

interface PlainDocument {
  /** Also its heading. */
  title: string;
  /** A drawing above the heading. */
  emblem?: ComponentChildren;
  children: ComponentChildren;
  design?: Design;
  styles?: StyleName[];
  scripts?: ScriptName[];
  refreshSeconds?: number;
}

/** One card in a page's design, for answers such as a receipt or a 404. */
export function plainDocument(source: PlainDocument): RenderedDocument {
  const { title, design = DEFAULT_DESIGN, styles = [], scripts = [], refreshSeconds } = source;
  return htmlDocument({
    title,
    design,
    scripts,
    head: refreshSeconds ? <meta http-equiv="refresh" content={String(refreshSeconds)} /> : null,
    css: stylesheetFor(design, ["styles/controls", "styles/plain", ...styles]),
    body: renderToString(
      <>
        <Backdrop background={design.background} resolvePicture={(url) => url} />
        <main>
          <div class="surface stack">
            {source.emblem}
            <h1 dir="auto">{title}</h1>
            {source.children}
          </div>
        </main>
        <Footer />
      </>,
    ),
  });
}
