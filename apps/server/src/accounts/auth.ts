import { logins, sessions, users, verifications } from "@fingerpost/database/schema/accounts";
import { MAX_PASSWORD_CHARACTERS, MIN_PASSWORD_CHARACTERS } from "@fingerpost/rules/accounts";
import { DAY_MS, SECOND_MS } from "@fingerpost/rules/time";
import type { BetterAuthPlugin } from "better-auth";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { createAuthEndpoint } from "better-auth/api";
import { setSessionCookie } from "better-auth/cookies";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import * as z from "zod";

import { perServer } from "../context";

/** A session ends after this long without use. */
const SESSION_SECONDS = (60 * DAY_MS) / SECOND_MS;

/** Opens a session for someone who has proved who they are with a code or an identity token. */
const provenSignIn = {
  id: "proven-sign-in",
  endpoints: {
    signInProven: createAuthEndpoint(
      "/sign-in/proven",
      { method: "POST", body: z.object({ userId: z.string() }), metadata: { SERVER_ONLY: true } },
      async (call) => {
        const { internalAdapter } = call.context;
        const user = await internalAdapter.findUserById(call.body.userId);
        if (!user) throw call.error("UNAUTHORIZED", { message: "This account was deleted" });
        const session = await internalAdapter.createSession(user.id);
        await setSessionCookie(call, { session, user });
        return { userId: user.id };
      },
    ),
  },
} satisfies BetterAuthPlugin;

/** better-auth keeps passwords and sessions. Our routes call it; its own are never mounted. */
export const authFor = perServer(({ db, settings, log, now }) =>
  betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: settings.APP_SECRET,
    database: drizzleAdapter(db, {
      provider: "pg",
      schema: { user: users, session: sessions, account: logins, verification: verifications },
    }),
    advanced: { database: { generateId: "uuid" } },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_CHARACTERS,
      maxPasswordLength: MAX_PASSWORD_CHARACTERS,
    },
    user: { additionalFields: { mayBeInvited: { type: "boolean", input: false } } },
    session: { expiresIn: SESSION_SECONDS },
    databaseHooks: {
      session: { create: { before: async () => ({ data: { createdAt: now() } }) } },
    },
    plugins: [bearer({ requireSignature: true }), provenSignIn],
    // Only the message: the details can quote a query with its token.
    logger: { log: (_level, message) => log.debug(message) },
    telemetry: { enabled: false },
  }),
);
