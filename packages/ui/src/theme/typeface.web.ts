import { Asset } from "expo-asset";

const fontFamily = "Inter, system-ui, sans-serif";

export const faces = {
  regular: { fontFamily, fontWeight: "400" },
  semibold: { fontFamily, fontWeight: "600" },
  bold: { fontFamily, fontWeight: "700" },
  mono: { fontFamily: "ui-monospace, Menlo, Consolas, monospace" },
} as const;

// A browser fetches a subset only for text that needs it, and tries the last one first.
const SUBSETS = [
  {
    file: require("@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2"),
    unicodeRange: "U+100-2FF, U+1E00-1EFF, U+20A0-20BF",
  },
  {
    file: require("@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"),
    unicodeRange: "U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2191-2193, U+2212",
  },
];

for (const { file, unicodeRange } of SUBSETS) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(
    new FontFace("Inter", source, { weight: "100 900", display: "swap", unicodeRange }),
  );
}

/** Browsers swap a face in when it arrives, so nothing waits for it. */
export function useTypeface(): boolean {
  return true;
}
