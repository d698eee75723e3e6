import { fittedSize, type Size } from "@fingerpost/rules/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export interface Encoding {
  format: "jpeg" | "png";
  quality: number;
}

export type Shrunk = Size & { uri: string };

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Upright, without its tags, at the size that the server keeps, and never HEIC. */
export async function shrink(uri: string, { format, quality }: Encoding): Promise<Shrunk> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may give a sideways photo's size before turning it, so measure what was decoded.
  const upright = await context.renderAsync();
  const shrunk = await context.resize(fittedSize(upright)).renderAsync();
  const saved = await shrunk.saveAsync({ format: FORMATS[format], compress: quality });
  for (const held of [context, upright, shrunk]) held.release();
  return saved;
}
