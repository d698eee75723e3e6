import {
  AUTH_PROVIDERS,
  clientIdsSchema,
  codeSchema,
  IDENTITY_PROVIDERS,
  loginSchema,
  newLoginSchema,
  passwordChangeSchema,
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

export const challengeSchema = z.object({
  challenge: idSchema,
  /** The e-mail address, or the last digits of the phone number, that the code went to. */
  sentTo: z.string(),
});
export type Challenge = z.output<typeof challengeSchema>;

const signInStepSchema = z.union([signedInSchema, challengeSchema]);
export type SignInStep = z.output<typeof signInStepSchema>;

const providerSchema = z.enum(IDENTITY_PROVIDERS);

const identityProofSchema = z.object({
  provider: providerSchema,
  idToken: z.string().max(8192),
  nonce: z.string().max(256),
  /** Apple's, which the server trades for the token that it revokes when the account is deleted. */
  authorizationCode: z.string().max(1024).optional(),
  /** For signing in again: any other account is refused, and none is made. */
  userId: idSchema.optional(),
});
export type IdentityProof = z.output<typeof identityProofSchema>;

const signInOptionsSchema = z.object({
  /** For one identity token, within the hour. */
  nonce: z.string(),
  clientIds: z.record(providerSchema, clientIdsSchema),
});
export type SignInOptions = z.output<typeof signInOptionsSchema>;

const securitySchema = z.object({
  waysIn: z.array(z.enum(AUTH_PROVIDERS)),
  /** Whether this server can send text messages. */
  canText: z.boolean(),
  phone: z.string().nullable(),
  /** Whether there is still time to start and finish a change that needs a recent sign-in. */
  signedInLately: z.boolean(),
});
export type Security = z.output<typeof securitySchema>;

const answerSchema = z.object({ challenge: idSchema, code: codeSchema });
export type CodeAnswer = z.output<typeof answerSchema>;

export const accountRoutes = defineRoutes({
  getSignInOptions: {
    method: "GET",
    path: "/auth/options",
    summary: "The identity providers that are set up, and a nonce for one sign-in",
    access: "public",
    response: signInOptionsSchema,
  },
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
    body: z.discriminatedUnion(
      "provider",
      [loginSchema.extend({ provider: z.literal("email").optional() }), identityProofSchema],
      "Send an e-mail address and a password, or a token from Google or Apple",
    ),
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
    body: answerSchema,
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
  changeAccount: {
    method: "PATCH",
    path: "/account",
    summary: "Turn two-step sign-in on or off",
    access: "recentSignIn",
    body: userSchema.pick({ twoStepEnabled: true }),
    response: userSchema,
  },
  deleteAccount: {
    method: "DELETE",
    path: "/account",
    summary: "Delete the account with all that it owns",
    access: "recentSignIn",
  },
  getSecurity: {
    method: "GET",
    path: "/account/security",
    summary: "The account's ways of signing in, and where its codes go",
    access: "account",
    response: securitySchema,
  },
  changePassword: {
    method: "POST",
    path: "/account/password",
    summary: "Set a password, and end the account's other sessions",
    access: "recentSignIn",
    body: passwordChangeSchema,
  },
  addPhone: {
    method: "POST",
    path: "/account/phone",
    summary: "Text a code to the number that two-step codes should go to",
    access: "recentSignIn",
    body: z.object({ phone: z.string() }),
    response: challengeSchema,
  },
  confirmPhone: {
    method: "POST",
    path: "/account/phone/code",
    summary: "Confirm that number with its code",
    access: "account",
    body: answerSchema,
  },
  removePhone: {
    method: "DELETE",
    path: "/account/phone",
    summary: "Send two-step codes by mail again",
    access: "recentSignIn",
  },
});
