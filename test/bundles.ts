// `npm run test:bundles`: reads each production bundle's source maps to see what went into it.

import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const ROOT = path.join(import.meta.dirname, "..");

const BUNDLES = {
  server: { folder: "apps/server/dist", entry: "apps/server/src/main.ts" },
  browser: { folder: "apps/mobile/dist/web", entry: "apps/mobile/src/main.tsx" },
  iOS: { folder: "apps/mobile/dist/phones/_expo/static/js/ios", entry: "apps/mobile/src/main.tsx" },
  Android: {
    folder: "apps/mobile/dist/phones/_expo/static/js/android",
    entry: "apps/mobile/src/main.tsx",
  },
};

/** Paths from the repository's root. Metro's start there, and esbuild's at the map. */
function sourcesOf(mapFile: string): string[] {
  const { sources } = JSON.parse(readFileSync(path.join(ROOT, mapFile), "utf8"));
  return sources.map((source: string) =>
    source.startsWith("/") ? source.slice(1) : path.join(path.dirname(mapFile), source),
  );
}

for (const [name, { folder, entry }] of Object.entries(BUNDLES)) {
  void test(`the ${name} bundle holds nothing from dev/, test/ or bench/`, () => {
    const sources = readdirSync(path.join(ROOT, folder), { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".map"))
      .flatMap((file) => sourcesOf(path.join(folder, file)));
    assert.ok(sources.includes(entry), `The maps in ${folder} don't name ${entry}`);
    assert.deepEqual(
      sources.filter((source) =>
        /^(dev|test|bench)\/|@fingerpost\/(dev|test|bench)\//.test(source),
      ),
      [],
    );
  });
}
