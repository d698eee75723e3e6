import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";

export const SOURCE_FOLDER = path.join(import.meta.dirname, "../src");
export const OUTPUT_FOLDER = path.join(import.meta.dirname, "../generated");

/** Renames into place, so that a running server or bundler never reads half a file. */
export async function writeOutput(name: string, content: string | Buffer): Promise<void> {
  const file = path.join(OUTPUT_FOLDER, name);
  const draft = `${file}.${process.pid}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, content);
  await rename(draft, file);
}

export function constant(name: string, value: unknown): string {
  return `export const ${name} = ${JSON.stringify(value, null, 2)};\n`;
}
