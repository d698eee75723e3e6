import * as z from "zod";

import { pictureUrlSchema } from "../media";
import { lineSchema } from "../text";
import { urlSchema } from "../urls";
import { defineBlock } from "./definition";

export const photoBlock = defineBlock({
  schema: z.object({
    imageUrl: pictureUrlSchema,
    alt: lineSchema({ label: "Description", mayBeEmpty: true }).nullish(),
    caption: lineSchema({ label: "Caption", mayBeEmpty: true }).nullish(),
    url: urlSchema.nullish(),
  }),
  title: (config) => config.caption || config.alt || "Photo",
  tappable: (config) => Boolean(config.url),
  shown: (config) => config,
});
