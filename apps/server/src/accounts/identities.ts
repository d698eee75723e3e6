import { ApiError } from "@fingerpost/contract/errors";
import type {
  IdentityProof,
  SignInOptions,
  SignInStep,
} from "@fingerpost/contract/routes/accounts";
import { logins, users } from "@fingerpost/database/schema/accounts";
import type { Identity } from "@fingerpost/providers/identity/verifier";
import { type IdentityProvider, PROVIDER_NAMES } from "@fingerpost/rules/accounts";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { keepAppleGrant } from "./apple";
import { openChallenge } from "./challenges";
import { issueNonce, spendNonce } from "./nonces";
import { askSecondStep, openSession } from "./sessions";
import type { UserRow } from "./users";

interface Person {
  provider: IdentityProvider;
  subject: string;
}

export function signInOptions(context: Context): SignInOptions {
  const { google, apple } = context.services.identity;
  return {
    nonce: issueNonce(context),
    clientIds: { google: google?.clientIds ?? {}, apple: apple?.clientIds ?? {} },
  };
}

async function verify(
  context: Context,
  { provider, idToken, nonce }: IdentityProof,
): Promise<Identity> {
  const name = PROVIDER_NAMES[provider];
  const verifier = context.services.identity[provider];
  if (!verifier) throw new ApiError(400, "not_set_up", `Sign-in with ${name} isn't set up here`);
  const identity = await verifier
    .verify(idToken, { nonce, now: context.now() })
    .catch((err: unknown) => {
      context.log.warn({ err, provider }, "Could not fetch a provider's keys");
      throw new ApiError(503, "unavailable", `Can't reach ${name}. Try again in a moment.`);
    });
  if (identity && (await spendNonce(context, nonce))) return identity;
  throw new ApiError(401, "wrong_credentials", `Sign-in with ${name} didn't work. Try again.`);
}

async function findLinkedUser({ db }: Context, person: Person): Promise<UserRow | undefined> {
  const [found] = await db
    .select({ user: users })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(and(eq(logins.providerId, person.provider), eq(logins.accountId, person.subject)));
  return found?.user;
}

/** Lets a person in to the account of an address that is proved theirs, making it if need be. */
export function linkIdentity(context: Context, email: string, person: Person): Promise<UserRow> {
  return context.db.transaction(async (transaction) => {
    const [user] = (await transaction
      .insert(users)
      .values({ email, authProvider: person.provider, createdAt: context.now() })
      .onConflictDoUpdate({ target: users.email, set: { updatedAt: context.now() } })
      .returning()) as [UserRow];
    await transaction
      .insert(logins)
      .values({ userId: user.id, providerId: person.provider, accountId: person.subject })
      .onConflictDoNothing();
    return user;
  });
}

export async function signInWithIdentity(
  context: Context,
  proof: IdentityProof,
): Promise<SignInStep> {
  const { provider, authorizationCode } = proof;
  const identity = await verify(context, proof);
  const { email, subject } = identity;

  let user = await findLinkedUser(context, { provider, subject });
  if (proof.userId && proof.userId !== user?.id) {
    const message = `That isn't the ${PROVIDER_NAMES[provider]} account that you sign in with`;
    throw new ApiError(403, "other_account", message);
  }
  if (!user) {
    if (!email) {
      const message = `${PROVIDER_NAMES[provider]} has no confirmed address for you. Sign up with your e-mail instead.`;
      throw new ApiError(401, "unconfirmed_address", message);
    }
    if (!identity.vouchesForEmail) {
      const intent = { kind: "linkIdentity", provider, subject } as const;
      return openChallenge(context, { email, phone: null, intent });
    }
    user = await linkIdentity(context, email, { provider, subject });
  }

  if (provider === "apple" && authorizationCode) {
    await keepAppleGrant(context, identity, authorizationCode);
  }
  return user.twoStepEnabled ? askSecondStep(context, user) : openSession(context, user);
}
