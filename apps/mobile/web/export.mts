// Exports the Expo project in the working directory to dist/web, ready to be served under /app.

import { execFileSync } from "node:child_process";
import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { parseArgs, promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";

const BASE = "/app";
const OUTPUT = "dist/web";

/** The code and its typeface. The rest, such as Skia's engine, is stored when first used. */
const ESSENTIAL = /\.(js|css)$|inter-latin-wght/;
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm|svg|ico)$/;

/** `--quick` spends no time on making the export small. */
const { quick } = parseArgs({ options: { quick: { type: "boolean" } } }).values;

function exportProject(): void {
  const finish = quick ? "--no-minify" : "--source-maps";
  execFileSync("expo", ["export", "--platform", "web", "--output-dir", OUTPUT, finish], {
    stdio: "inherit",
    env: { ...process.env, WEB_BASE_URL: BASE, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

async function addServiceWorker(files: string[]): Promise<void> {
  const essentials = files.filter((file) => ESSENTIAL.test(file)).map((file) => `${BASE}/${file}`);
  await build({
    entryPoints: [join(import.meta.dirname, "service-worker.ts")],
    outdir: OUTPUT,
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ id: hash("sha1", files.join()), base: BASE, essentials }) },
  });
}

async function compress(file: string): Promise<void> {
  const path = join(OUTPUT, file);
  const content = await readFile(path);
  // The best setting would spend half a minute on Skia's engine.
  const params = { [constants.BROTLI_PARAM_QUALITY]: file.endsWith(".wasm") ? 9 : 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

exportProject();
const files = await readdir(OUTPUT, { recursive: true });
await addServiceWorker(files);
if (!quick) await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(compress));
