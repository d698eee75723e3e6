import {
  fittedSize,
  isHeic,
  MAX_PICTURE_PIXELS,
  PICTURE_REFUSALS,
  PICTURE_WIDTHS,
  type Size,
} from "@fingerpost/rules/media";
import fastq from "fastq";
import sharp from "sharp";

import { invalid } from "../http/refusals";

export interface Encoded extends Size {
  files: { width: number; content: Buffer }[];
}

// JPEG, PNG, GIF, WebP and AVIF. Nothing else reaches a decoder, least of all SVG.
const ALLOWED_START = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
const WEBP = { quality: 76, effort: 3 };
/** The largest picture takes about 400 MB to decode. */
const DECODED_AT_ONCE = 2;

function refuse(reason: keyof typeof PICTURE_REFUSALS): never {
  throw invalid("file", PICTURE_REFUSALS[reason]);
}

async function uprightSize(file: Buffer): Promise<Size> {
  if (!ALLOWED_START.test(file.toString("latin1", 0, 12))) {
    refuse(isHeic(file) ? "heic" : "notAPicture");
  }
  const { autoOrient: size } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => refuse("damaged"));
  return size.width * size.height > MAX_PICTURE_PIXELS ? refuse("tooManyPixels") : size;
}

// Going through bare pixels leaves every tag behind, and decodes the file only once.
async function encode({ file, size }: { file: Buffer; size: Size }): Promise<Encoded> {
  const { data, info } = await sharp(file, {
    autoOrient: true,
    limitInputPixels: MAX_PICTURE_PIXELS,
    // Some phones write JPEGs that draw well but raise warnings.
    failOn: "error",
  })
    .resize({ ...size, fit: "fill" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => refuse("damaged"));

  const raw = { ...size, channels: info.channels };
  const widths = new Set(PICTURE_WIDTHS.map((width) => Math.min(width, size.width)));
  const files = Array.from(widths, async (width) => ({
    width,
    content: await sharp(data, { raw }).resize({ width }).webp(WEBP).toBuffer(),
  }));
  return { ...size, files: await Promise.all(files) };
}

const encoder = fastq.promise(encode, DECODED_AT_ONCE);

/** Checks an uploaded file, and gives it upright and without its tags in every kept width. */
export async function encodePicture(file: Buffer): Promise<Encoded> {
  return encoder.push({ file, size: fittedSize(await uprightSize(file)) });
}
