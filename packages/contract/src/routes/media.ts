import { idSchema } from "@fingerpost/rules/ids";
import { pictureUrlSchema } from "@fingerpost/rules/media";
import * as z from "zod";

import { defineRoutes } from "../route";

/** The optional form fields beside `file`. */
export const uploadFieldsSchema = z.object({ id: idSchema, pageId: idSchema }).partial();

const pictureSchema = z.object({ url: pictureUrlSchema, width: z.int(), height: z.int() });
export type Picture = z.output<typeof pictureSchema>;

export const mediaRoutes = defineRoutes({
  uploadPicture: {
    method: "POST",
    path: "/media",
    summary:
      "Store a picture; a repeated field `id` stores nothing new, and with a field `pageId` it counts toward that page's owner",
    access: "account",
    upload: true,
    response: pictureSchema,
    status: 201,
  },
});
