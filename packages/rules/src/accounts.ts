import * as z from "zod";

import { ROLES } from "./rights";
import { emailSchema } from "./text";

export const IDENTITY_PROVIDERS = ["google", "apple"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];
export const AUTH_PROVIDERS = ["email", ...IDENTITY_PROVIDERS] as const;

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  google: "Google",
  apple: "Apple",
};

/** What a provider calls our app on each platform where its sign-in is set up. */
export const clientIdsSchema = z.partialRecord(z.enum(["ios", "android", "web"]), z.string());
export type ClientIds = z.output<typeof clientIdsSchema>;

/** Apple posts a browser sign-in to this path of the server, which passes it on to the app. */
export const APPLE_RETURN_PATHS = { web: "/auth/apple/web", phone: "/auth/apple/phone" };
/** The app's route to which a provider's page returns. */
export const RETURN_ROUTE = "oauthredirect";

export const MIN_PASSWORD_CHARACTERS = 8;
export const MAX_PASSWORD_CHARACTERS = 128;
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

const NO_PASSWORD = "Enter your password";

/** A password is kept exactly as typed, spaces included. */
const passwordSchema = z
  .string(NO_PASSWORD)
  .max(MAX_PASSWORD_CHARACTERS, `A password can have up to ${MAX_PASSWORD_CHARACTERS} characters`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_CHARACTERS,
  `A password needs at least ${MIN_PASSWORD_CHARACTERS} characters`,
);

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, NO_PASSWORD),
});
export type Login = z.output<typeof loginSchema>;

export const newLoginSchema = z.object({ email: emailSchema, password: newPasswordSchema });

const NO_CODE = `Enter the ${CODE_DIGITS}-digit code`;

export const codeSchema = z
  .string(NO_CODE)
  .overwrite((typed) => typed.normalize("NFKC").replace(/[\s\p{Cf}\p{Pd}]/gu, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), NO_CODE);

export const passwordChangeSchema = newLoginSchema.pick({ password: true });

export const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES, "The role is owner or editor"),
});
export type Invitation = z.output<typeof invitationSchema>;
