import * as z from "zod";

export const idSchema = z.string().trim().toLowerCase().check(z.guid("An id must be a UUID"));
