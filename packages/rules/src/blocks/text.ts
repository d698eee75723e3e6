import * as z from "zod";

import { MAX_TEXT_CHARACTERS } from "../limits";
import { paragraphSchema } from "../text";
import { defineBlock } from "./definition";

export const textBlock = defineBlock({
  schema: z.object({ body: paragraphSchema({ label: "Text", max: MAX_TEXT_CHARACTERS }) }),
  title: (config) => config.body.split("\n", 1)[0] ?? "",
  tappable: () => false,
  shown: (config) => config,
});
