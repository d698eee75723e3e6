import { File } from "expo-file-system";
import { Image } from "expo-image";

/** A picture from the server as a `data:` address, by way of a cache that works offline. */
export async function sparePictureUri(url: string): Promise<string> {
  await Image.prefetch(url, "disk");
  const file = new File(`file://${await Image.getCachePathAsync(url)}`);
  return `data:image/webp;base64,${await file.base64()}`;
}
