import { applePagePrompt } from "@fingerpost/mobile/src/features/auth/identity/apple";
import { googlePrompt } from "@fingerpost/mobile/src/features/auth/identity/google";
import { returnUrl } from "@fingerpost/mobile/src/features/auth/identity/return-url";
import type { IdentityService } from "@fingerpost/mobile/src/features/auth/identity/service";
import { APPLE_RETURN_PATHS } from "@fingerpost/rules/accounts";

/** The real prompts, pointed at the stand-in issuer's pages. */
export function standInIdentity(apiUrl: string): IdentityService {
  // The server passes Apple's answer on only to the app that it serves, which Metro's is not.
  const isServed = returnUrl().startsWith(`${apiUrl}/`);
  return {
    google: googlePrompt({
      authorizationEndpoint: `${apiUrl}/dev/google/authorize`,
      tokenEndpoint: `${apiUrl}/dev/google/token`,
    }),
    apple: applePagePrompt(
      `${apiUrl}/dev/apple/authorize`,
      isServed ? apiUrl + APPLE_RETURN_PATHS.web : returnUrl(),
    ),
  };
}
