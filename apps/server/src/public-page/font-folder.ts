import { createRequire } from "node:module";
import path from "node:path";

// Found through the package's name, which still holds once this file is bundled into the server.
const manifest = createRequire(import.meta.url).resolve("@fingerpost/renderer/package.json");

export const FONT_FOLDER = path.join(path.dirname(manifest), "generated/fonts");
