import * as z from "zod";

import { pictureUrlSchema } from "../media";
import { titleSchema } from "../text";
import { urlSchema } from "../urls";
import { defineBlock } from "./definition";

export const linkBlock = defineBlock({
  schema: z.object({ title: titleSchema, url: urlSchema, imageUrl: pictureUrlSchema.nullish() }),
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
});
