import { FONT_ASSETS } from "@fingerpost/renderer/font-assets";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function loadFont(file: string): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[file] as number).downloadAsync();
  return new File(localUri ?? uri).base64();
}
