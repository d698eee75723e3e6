import * as z from "zod";

import { pictureUrlSchema } from "../media";
import { MOVING_BACKGROUND_IDS } from "./backgrounds";
import { FONT_IDS, FONTS } from "./fonts";
import { THEME_IDS } from "./themes";

export const LAYOUTS = ["list", "grid", "cards"] as const;

/** Takes `#1F4FD1`, `1f4fd1` or `#fff` and gives `#rrggbb`. Empty means the theme's own colour. */
export const backgroundColorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((typed) =>
    typed.replace(/^#?([\da-f])([\da-f])([\da-f])$/, "$1$1$2$2$3$3").replace(/^[\da-f]{6}$/, "#$&"),
  )
  .regex(/^(#[\da-f]{6})?$/, "Enter a colour such as #1f4fd1");

const backgroundSchema = z.discriminatedUnion(
  "kind",
  [
    z.object({ kind: z.literal("color"), value: backgroundColorSchema }),
    z.object({
      kind: z.literal("image"),
      value: pictureUrlSchema,
    }),
    z.object({
      kind: z.literal("animated"),
      value: z.enum(MOVING_BACKGROUND_IDS, "Choose one of the moving backgrounds"),
    }),
  ],
  "Choose a colour, a picture or a moving background",
);

export const designSchema = z.object({
  theme: z.enum(THEME_IDS, "Choose one of the themes"),
  font: z.enum(FONT_IDS, "Choose one of the fonts"),
  layout: z.enum(LAYOUTS, "Choose list, grid or cards"),
  background: backgroundSchema,
});

export type Design = z.infer<typeof designSchema>;
export type Layout = Design["layout"];
export type Background = Design["background"];

export const DEFAULT_DESIGN: Design = {
  theme: "paper",
  font: "inter",
  layout: "list",
  background: { kind: "color", value: "" },
};

type DesignFeature = { field: keyof Design; feature: "allFonts" | "movingBackgrounds" };

/** What these choices need from a plan. */
export function designFeatures({ font, background }: Partial<Design>): DesignFeature[] {
  const needs: DesignFeature[] = [];
  if (font && !FONTS[font].free) needs.push({ field: "font", feature: "allFonts" });
  if (background?.kind === "animated") {
    needs.push({ field: "background", feature: "movingBackgrounds" });
  }
  return needs;
}
