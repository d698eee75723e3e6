import { PREVIEW_SCRIPT, PREVIEW_STYLE } from "../../generated/preview";

export { PREVIEW_SCRIPT };

/** The document that a preview loads once. Its policy rules out counting and submitting. */
export const PREVIEW_SHELL = [
  `<!doctype html><html lang="en"><head><meta charset="utf-8">`,
  `<meta http-equiv="Content-Security-Policy" content="connect-src 'none';form-action 'none'">`,
  `<meta name="viewport" content="width=device-width,initial-scale=1">`,
  `<meta name="format-detection" content="telephone=no">`,
  `<title>Page preview</title><style>${PREVIEW_STYLE}</style>`,
  `<script type="module">${PREVIEW_SCRIPT}</script></head><body></body></html>`,
].join("");
