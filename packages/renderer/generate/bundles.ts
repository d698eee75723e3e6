import { readdir } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

import { constant, SOURCE_FOLDER, writeOutput } from "./output";

// Social apps open links in whatever web view the phone has.
const OLDEST_BROWSERS = ["chrome87", "safari14.1", "firefox91"];

/** Each source file with this ending, minified, by its path without the ending. */
async function bundleAll(ending: string): Promise<Record<string, string>> {
  const files = await readdir(SOURCE_FOLDER, { recursive: true });
  const bundles = files
    .filter((file) => file.endsWith(ending))
    .sort()
    .map(async (file) => {
      const { outputFiles } = await build({
        entryPoints: [path.join(SOURCE_FOLDER, file)],
        bundle: true,
        minify: true,
        format: "iife",
        target: OLDEST_BROWSERS,
        write: false,
      });
      const name = file.slice(0, -ending.length).replaceAll(path.sep, "/");
      return [name, outputFiles.map(({ text }) => text.trim()).join("")];
    });
  return Object.fromEntries(await Promise.all(bundles));
}

/** The preview's own code goes in a module apart, which the public page never imports. */
export async function generateBundles(): Promise<void> {
  const { "preview/frame": previewStyle, ...styles } = await bundleAll(".css");
  const { "preview/frame": previewScript, ...scripts } = await bundleAll(".browser.ts");
  await writeOutput("styles.ts", constant("STYLES", styles));
  await writeOutput("scripts.ts", constant("SCRIPTS", scripts));
  await writeOutput(
    "preview.ts",
    constant("PREVIEW_STYLE", previewStyle) + constant("PREVIEW_SCRIPT", previewScript),
  );
}
