import {
  AUTH_PROVIDERS,
  codeSchema,
  loginSchema,
  newLoginSchema,
} from "@fingerpost/rules/accounts";
import { idSchema } from "@fingerpost/rules/ids";
import { PLAN_IDS } from "@fingerpost/rules/plans";
import { instantSchema } from "@fingerpost/rules/time";
import * as z from "zod";

import { defineRoutes } from "../route";

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** How the account was made. */
  authProvider: z.enum(AUTH_PROVIDERS),
  twoStepEnabled: z.boolean(),
  /** The plan in force. */
  plan: z.enum(PLAN_IDS),
  planExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.output<typeof userSchema>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;

const challengeSchema = z.object({
  challenge: idSchema,
  /** The e-mail address, or the last digits of the phone number, that the code went to. */
  sentTo: z.string(),
});
export type Challenge = z.output<typeof challengeSchema>;

const signInStepSchema = z.union([signedInSchema, challengeSchema]);
export type SignInStep = z.output<typeof signInStepSchema>;

export const accountRoutes = defineRoutes({
  signUp: {
    method: "POST",
    path: "/auth/sign-up",
    summary: "Mail a code that makes an account with this password",
    access: "public",
    body: newLoginSchema,
    response: challengeSchema,
  },
  signIn: {
    method: "POST",
    path: "/auth/sign-in",
    summary: "Sign in; with two-step on, this sends a code",
    access: "public",
    body: loginSchema,
    response: signInStepSchema,
  },
  resetPassword: {
    method: "POST",
    path: "/auth/reset-password",
    summary: "Mail a code that sets this password and ends the account's sessions",
    access: "public",
    body: newLoginSchema,
    response: challengeSchema,
  },
  submitCode: {
    method: "POST",
    path: "/auth/code",
    summary: "Answer a challenge; a mailed code leads to a texted one where two-step goes by text",
    access: "public",
    body: z.object({ challenge: idSchema, code: codeSchema }),
    response: signInStepSchema,
  },
  resendCode: {
    method: "POST",
    path: "/auth/resend-code",
    summary: "Send a new code in place of a challenge's last one",
    access: "public",
    body: z.object({ challenge: idSchema }),
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this session",
    access: "account",
  },
  getAccount: {
    method: "GET",
    path: "/account",
    summary: "The signed-in account",
    access: "account",
    response: userSchema,
  },
});
