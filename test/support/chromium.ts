import { existsSync } from "node:fs";
import path from "node:path";

import { StartError } from "@fingerpost/server/start-error";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = ["Chromium", "Google Chrome"];

function candidates() {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  if (CHROMIUM_PATH) return [CHROMIUM_PATH];
  return [
    ...NAMES.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name))),
    ...MAC_APPS.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
  ];
}

/** How Playwright starts the Chromium that is installed on this computer. */
export function chromiumOptions() {
  const executablePath = candidates().find((file) => existsSync(file));
  if (!executablePath) {
    throw new StartError("Can't find Chromium. Install it, or set CHROMIUM_PATH to its program.");
  }
  // Repainting part of a tile smooths edges a little differently from painting it whole.
  return { executablePath, args: ["--disable-gpu", "--disable-partial-raster"] };
}
