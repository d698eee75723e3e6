import { generateBundles } from "./bundles";
import { generateFonts } from "./fonts";
import { generateIcons } from "./icons";

await Promise.all([generateBundles(), generateFonts(), generateIcons()]);
