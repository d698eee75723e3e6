import * as z from "zod";

/** The widths in which the server keeps each picture. */
export const PICTURE_WIDTHS = [192, 288, 640, 1280] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

export const FULL_WIDTH: PictureWidth = 1280;
const MAX_LONG_SIDE_PX = 2560;

export const MAX_PICTURE_BYTES = 20 * 1024 ** 2;
export const MAX_PICTURE_PIXELS = 110_000_000;
export const MAX_STORED_PICTURE_BYTES = 1024 ** 3;

export const PICTURE_REFUSALS = {
  tooManyBytes: "A picture can be up to 20 MB. Choose a smaller one.",
  tooManyPixels: "A picture can have up to 110 megapixels. Choose a smaller one.",
  storageFull: "An account can keep up to 1 GB of pictures, and this one is full.",
  notAPicture: "That file isn't a picture we can use. Choose a JPEG, PNG, WebP, GIF or AVIF.",
  heic: "That is a HEIC picture, which can't be read here. Save it as a JPEG first.",
  damaged: "That picture is damaged or cut short. Choose another.",
} as const;

export interface Size {
  width: number;
  height: number;
}

// The address carries the size, so a page reserves the picture's room without a look-up.
const PICTURE_URL =
  /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})-([1-9]\d{0,4})x([1-9]\d{0,4})\.webp$/;

export const pictureUrlSchema = z
  .string("Choose a picture")
  .trim()
  .regex(PICTURE_URL, "Choose a picture");

export function pictureUrl(id: string, { width, height }: Size): string {
  return `/media/${id}-${width}x${height}.webp`;
}

/** Undefined for anything but a picture's address. */
export function pictureId(url: string): string | undefined {
  return PICTURE_URL.exec(url)?.[1];
}

export function pictureSize(url: string): Size {
  const [, , width = 1, height = 1] = PICTURE_URL.exec(url) ?? [];
  return { width: Number(width), height: Number(height) };
}

export function sizedPictureUrl(url: string, width: PictureWidth): string {
  return `${url}?w=${width}`;
}

/**
 * The size at which a picture is kept. It leaves its own result alone, so the server keeps the
 * size, and with it the address, that the device chose.
 */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, FULL_WIDTH / width, MAX_LONG_SIDE_PX / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Every picture's address at any depth of a page, a block or an edit, once each. */
export function picturesIn(data: unknown): string[] {
  if (typeof data === "string") return PICTURE_URL.test(data) ? [data] : [];
  if (typeof data !== "object" || data === null) return [];
  return [...new Set(Object.values(data).flatMap(picturesIn))];
}

/** Judges by a file's first bytes, since phones often name such a picture `.jpg`. */
export function isHeic(start: Uint8Array): boolean {
  return /^ftyp(he[iv][cxms]|m[is]f1)$/.test(String.fromCharCode(...start.subarray(4, 12)));
}
