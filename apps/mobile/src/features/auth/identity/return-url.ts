import { RETURN_ROUTE } from "@fingerpost/rules/accounts";
import { makeRedirectUri } from "expo-auth-session";
import Constants from "expo-constants";

/** Where a provider's page comes back to the app. `native` replaces it in a phone build. */
export function returnUrl(native?: string): string {
  const base = Constants.expoConfig?.experiments?.baseUrl;
  const path = base ? `${base}/${RETURN_ROUTE}` : RETURN_ROUTE;
  return makeRedirectUri({ scheme: "fingerpost", path, native });
}

/** Android also hands that address to the router, which must stay on the screen that is waiting. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(RETURN_ROUTE) ? null : path;
}
