/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Design } from "@fingerpost/rules/design/choices";
import { paletteOf } from "@fingerpost/rules/design/palette";
import type { ComponentChildren } from "preact";
import { renderToString } from "preact-render-to-string";

import { SCRIPTS } from "../generated/scripts";
import { fontFaceCss, webFontsFor } from "./fonts";
import { FAVICON } from "./parts/mark";
import type { RenderedDocument, ScriptName } from "./scene";

interface DocumentSource {
  title: string;
  design: Design;
  head: ComponentChildren;
  css: string;
  body: string;
  scripts: ScriptName[];
  leadsToPayment?: boolean;
}

export function htmlDocument(source: DocumentSource): RenderedDocument {
  const { design, body, leadsToPayment = false } = source;
  // Not preloaded: Chromium would hold the first paint back for them.
  const fonts = webFontsFor(design.font, body);
  const css = fonts.map(fontFaceCss).join("") + source.css;
  const script = [...new Set(source.scripts)].map((name) => SCRIPTS[name]).join("");
  const head = renderToString(
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>{source.title}</title>
      {source.head}
      <meta name="theme-color" content={paletteOf(design).page} />
      <link rel="icon" href={FAVICON} />
      <style dangerouslySetInnerHTML={{ __html: css }} />
    </head>,
  );
  const end = script && `<script>${script}</script>`;
  const html = `<!doctype html><html lang="en">${head}<body>${body}${end}</body></html>`;
  return { html, css, script, leadsToPayment };
}
