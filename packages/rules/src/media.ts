import * as z from "zod";

/** The widths in which the server keeps each picture. */
export const PICTURE_WIDTHS = [192, 288, 640, 1280] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

// The address carries the size, so a page reserves the picture's room without a look-up.
const PICTURE_URL = /^\/media\/([\da-f-]{36})-(\d{1,5})x(\d{1,5})\.webp$/;

export const pictureUrlSchema = z.string("Choose a picture").regex(PICTURE_URL, "Choose a picture");

export function pictureSize(url: string): { width: number; height: number } {
  const [, , width = 1, height = 1] = PICTURE_URL.exec(url) ?? [];
  return { width: Number(width), height: Number(height) };
}

export function sizedPictureUrl(url: string, width: PictureWidth): string {
  return `${url}?w=${width}`;
}
