import { CARD_SIZE } from "@fingerpost/renderer/card-size";
import { MOVING_BACKGROUNDS } from "@fingerpost/rules/design/backgrounds";
import { type Palette, paletteOf, PICTURE_VEIL } from "@fingerpost/rules/design/palette";
import { THEMES } from "@fingerpost/rules/design/themes";
import { initialOf } from "@fingerpost/rules/text";
import { shortUrl } from "@fingerpost/rules/urls";
import sharp, { type OverlayOptions } from "sharp";

import type { Context } from "../../context";
import { readPicture } from "../../media/read";
import type { Identity } from "./identity";
import { drawCircle, drawDiscs, drawPlate, drawSheet } from "./shapes";
import { drawText, type Layer } from "./text";

const AVATAR_PIXELS = 176;
const PLATE_PIXELS = 76;
const GAP_PIXELS = 30;
const MAX_LARGE_TITLE_CHARACTERS = 18;

/** Layers centred on one another. The first sets the height. */
type Row = (Layer | null)[];

async function backdrop(context: Context, { background }: Identity): Promise<OverlayOptions[]> {
  if (background.kind === "animated")
    return [drawDiscs(MOVING_BACKGROUNDS[background.value].discs)];
  const picture =
    background.kind === "image" && (await readPicture(context, background.value, 1280));
  if (!picture) return [];
  return [{ input: await sharp(picture).resize(CARD_SIZE).toBuffer() }, drawSheet(PICTURE_VEIL)];
}

async function avatar(
  context: Context,
  { avatarUrl, title, font }: Identity,
  { onPage }: Palette,
): Promise<Row> {
  const circle = drawCircle(AVATAR_PIXELS, onPage.accent);
  const picture = avatarUrl && (await readPicture(context, avatarUrl, 640));
  if (!picture) {
    const style = {
      font,
      weight: "semibold",
      pixels: 80,
      color: onPage.onAccent,
      maxLines: 1,
    } as const;
    return [circle, await drawText(initialOf(title), style)];
  }
  const round = sharp(picture)
    .resize(AVATAR_PIXELS, AVATAR_PIXELS)
    .composite([{ input: circle.input, blend: "dest-in" }]);
  return [{ ...circle, input: await round.png().toBuffer() }];
}

async function words({ title, bio, font }: Identity, { onPage }: Palette): Promise<Row[]> {
  const pixels = title.length > MAX_LARGE_TITLE_CHARACTERS ? 52 : 76;
  return [
    [await drawText(title, { font, weight: "semibold", pixels, color: onPage.text, maxLines: 2 })],
    [
      await drawText(bio, {
        font,
        weight: "regular",
        pixels: 32,
        color: onPage.muted,
        maxLines: 2,
      }),
    ],
  ];
}

async function link({ url, font, theme }: Identity, palette: Palette): Promise<Row> {
  const style = {
    font,
    weight: "semibold",
    pixels: 28,
    color: palette.onCard.text,
    maxLines: 1,
  } as const;
  const text = await drawText(shortUrl(url), style);
  return [
    text && drawPlate(text.width + 2 * PLATE_PIXELS, PLATE_PIXELS, THEMES[theme], palette),
    text,
  ];
}

/** One centred column, which survives the square crop that some apps make. */
function stack(rows: Row[]): OverlayOptions[] {
  const height = rows.reduce((sum, [first]) => sum + (first ? first.height + GAP_PIXELS : 0), 0);
  let top = (CARD_SIZE.height - height + GAP_PIXELS) / 2;
  return rows.flatMap((row) => {
    if (!row[0]) return [];
    const middle = top + row[0].height / 2;
    top += row[0].height + GAP_PIXELS;
    return row
      .filter((layer) => layer !== null)
      .map((layer) => ({
        input: layer.input,
        left: Math.round((CARD_SIZE.width - layer.width) / 2),
        top: Math.round(middle - layer.height / 2),
      }));
  });
}

/** The picture that chat apps show beside a page's link, as a JPEG. */
export async function drawCard(context: Context, identity: Identity): Promise<Buffer> {
  const palette = paletteOf(identity);
  const rows = [
    await avatar(context, identity, palette),
    ...(await words(identity, palette)),
    await link(identity, palette),
  ];
  return sharp({ create: { ...CARD_SIZE, channels: 3, background: palette.page } })
    .composite([...(await backdrop(context, identity)), ...stack(rows)])
    .jpeg({ quality: 86, chromaSubsampling: "4:4:4" })
    .toBuffer();
}
