import { fittedSize } from "@fingerpost/rules/media";

import type { Encoding, Shrunk } from "./shrink";

// In a browser expo-image-manipulator resizes in JavaScript, on a canvas of the photo's full size,
// which freezes the tab and is past Safari's limit for a recent phone's photos.
export async function shrink(uri: string, { format, quality }: Encoding): Promise<Shrunk> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const size = fittedSize(image);
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, size.width, size.height);
  URL.revokeObjectURL(uri);
  return { ...size, uri: canvas.toDataURL(`image/${format}`, quality) };
}
