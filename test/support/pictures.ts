import sharp from "sharp";

export function plainPicture(width: number, height: number, background = "#cc3300") {
  return sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });
}

/** As a phone held upright writes it: on its side, with tags. Upright, it is red above blue. */
export async function sidewaysPhoto(width = 3000, height = 2000) {
  const left = await plainPicture(width / 2, height, "#ff0000")
    .png()
    .toBuffer();
  return plainPicture(width, height, "#0000ff")
    .composite([{ input: left, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "18/1 31/1 0/1" } })
    .jpeg()
    .toBuffer();
}

/** How an iPhone's picture starts. */
export const HEIC_BYTES = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\0meta", "latin1");

/** Red, green, blue and alpha, each as 0 or 1. */
export async function colorAt(picture: Buffer, left: number, top: number) {
  const pixel = sharp(picture).extract({ left, top, width: 1, height: 1 }).ensureAlpha();
  return Array.from(await pixel.raw().toBuffer(), (level) => Math.round(level / 255));
}

export async function download(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
