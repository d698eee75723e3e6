import * as z from "zod";

import { titleSchema } from "../text";
import { defineBlock } from "./definition";

export const headingBlock = defineBlock({
  schema: z.object({ title: titleSchema }),
  title: (config) => config.title,
  tappable: () => false,
  shown: (config) => config,
});
