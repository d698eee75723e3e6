import { FONT_ASSETS } from "@fingerpost/renderer/font-assets";
import { Asset } from "expo-asset";

import { fetchAsDataUrl } from "../media/data-url.web";

// The preview waits for its font, so on a dead connection it must soon give up and draw.
const PATIENCE_MS = 3000;

export async function loadFont(file: string): Promise<string> {
  const { uri } = Asset.fromModule(FONT_ASSETS[file] as number);
  return (await fetchAsDataUrl(uri, PATIENCE_MS)).replace(/^[^,]*,/, "");
}
