import formBody from "@fastify/formbody";
import { logins } from "@fingerpost/database/schema/accounts";
import type { Identity } from "@fingerpost/providers/identity/verifier";
import { APPLE_RETURN_PATHS, RETURN_ROUTE } from "@fingerpost/rules/accounts";
import { and, eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import * as z from "zod";

import type { Context } from "../context";
import type { Job } from "../jobs/job";
import { seal, unseal } from "../secrets";

const GRANTS = "apple grants";

/** Keeps the token that deleting the account must revoke. Signing in works without it. */
export async function keepAppleGrant(
  context: Context,
  identity: Identity,
  code: string,
): Promise<void> {
  const grant = await context.services.identity.apple
    ?.exchangeCode(identity.clientId, code)
    .catch((err: unknown) => context.log.warn({ err }, "Apple gave no token for a sign-in"));
  if (!grant) return;
  await context.db
    .update(logins)
    .set({ refreshToken: seal(context, GRANTS, JSON.stringify(grant)) })
    .where(and(eq(logins.providerId, "apple"), eq(logins.accountId, identity.subject)));
}

export const revokeAppleGrant: Job<{ sealedGrant: string }> = {
  name: "revoke-apple-grant",
  async run(context, { sealedGrant }) {
    await context.services.identity.apple?.revoke(JSON.parse(unseal(context, GRANTS, sealedGrant)));
  },
};

const returnSchema = z
  .object({ state: z.string(), code: z.string(), id_token: z.string(), error: z.string() })
  .partial();

/** Outside iOS, Apple can only post its answer to a server. This hands it on to the app. */
export async function addAppleReturns(app: FastifyInstance, { settings }: Context): Promise<void> {
  await app.register(formBody);
  const destinations = {
    [APPLE_RETURN_PATHS.web]: `${settings.PUBLIC_URL}/app/${RETURN_ROUTE}`,
    [APPLE_RETURN_PATHS.phone]: `fingerpost://${RETURN_ROUTE}`,
  };
  for (const [path, destination] of Object.entries(destinations)) {
    // In the fragment, which reaches no server's log.
    app.post(path, ({ body }, reply) =>
      reply.redirect(`${destination}#${new URLSearchParams(returnSchema.parse(body))}`, 303),
    );
  }
}
