import * as z from "zod";

import { lineSchema, titleSchema } from "../text";
import { defineBlock } from "./definition";

export const formBlock = defineBlock({
  schema: z.object({
    title: titleSchema,
    fields: z.array(
      z.object({
        key: z.string(),
        label: lineSchema({ label: "Label" }),
        kind: z.enum(["text", "email", "phone", "choice"]),
        required: z.boolean(),
        options: z.array(z.string()).default([]),
      }),
    ),
  }),
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
});
