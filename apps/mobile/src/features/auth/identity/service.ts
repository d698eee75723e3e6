import { ApiError } from "@fingerpost/contract/errors";
import type { IdentityProof } from "@fingerpost/contract/routes/accounts";
import { type IdentityProvider, PROVIDER_NAMES } from "@fingerpost/rules/accounts";
import type { AuthSessionResult } from "expo-auth-session";

type Tokens = Pick<IdentityProof, "idToken" | "authorizationCode">;

/** Shows a provider's own sign-in. Gives null when the person backs out of it. */
export type IdentityPrompt = (request: {
  clientId: string;
  nonce: string;
}) => Promise<Tokens | null>;

export type IdentityService = Partial<Record<IdentityProvider, IdentityPrompt>>;

const BACKED_OUT = ["access_denied", "user_cancelled_authorize"];

export function promptFailed(provider: IdentityProvider): ApiError {
  const message = `Sign-in with ${PROVIDER_NAMES[provider]} didn't finish. Try again.`;
  return new ApiError(400, "prompt_failed", message);
}

/** What a provider's page sent back, or null when the person backed out. */
export function returnedParams(
  provider: IdentityProvider,
  result: AuthSessionResult,
): Record<string, string> | null {
  if (result.type === "success") return result.params;
  if (result.type !== "error" || BACKED_OUT.includes(result.params.error ?? "")) return null;
  throw promptFailed(provider);
}
