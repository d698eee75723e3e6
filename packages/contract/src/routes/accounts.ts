import { idSchema } from "@fingerpost/rules/ids";
import { PLAN_IDS } from "@fingerpost/rules/plans";
import { instantSchema } from "@fingerpost/rules/time";
import * as z from "zod";

import { defineRoutes } from "../route";

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  authProvider: z.enum(["email", "google", "apple"]),
  twoStepEnabled: z.boolean(),
  plan: z.enum(PLAN_IDS),
  planExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.output<typeof userSchema>;

export const accountRoutes = defineRoutes({
  getAccount: {
    method: "GET",
    path: "/account",
    summary: "The signed-in account",
    access: "account",
    response: userSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this session",
    access: "account",
  },
});
