import { APPLE_RETURN_PATHS } from "@fingerpost/rules/accounts";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { AuthRequest } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { returnUrl } from "./return-url";
import { type IdentityPrompt, promptFailed, returnedParams } from "./service";

const AUTHORIZATION_ENDPOINT = "https://appleid.apple.com/auth/authorize";

const systemSheet: IdentityPrompt = async ({ nonce }) => {
  const requestedScopes = [AppleAuthenticationScope.EMAIL];
  const credential = await signInAsync({ requestedScopes, nonce }).catch(
    (error: { code?: string }) => {
      if (error.code === "ERR_REQUEST_CANCELED") return null;
      throw promptFailed("apple");
    },
  );
  if (!credential) return null;
  const { identityToken, authorizationCode } = credential;
  if (!identityToken) throw promptFailed("apple");
  return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined };
};

/** Apple's page posts its answer to `redirectUri`, which sends the browser on to the app. */
export function applePagePrompt(
  authorizationEndpoint: string,
  redirectUri: string,
): IdentityPrompt {
  return async ({ clientId, nonce }) => {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      usePKCE: false,
      responseType: "code id_token",
      scopes: ["email"],
      extraParams: { nonce, response_mode: "form_post" },
    });
    const address = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const result = await openAuthSessionAsync(address, returnUrl());
    const params = "url" in result && returnedParams("apple", request.parseReturnUrl(result.url));
    if (!params) return null;
    if (!params.id_token) throw promptFailed("apple");
    return { idToken: params.id_token, authorizationCode: params.code };
  };
}

export function applePrompt(apiUrl: string): IdentityPrompt {
  if (Platform.OS === "ios") return systemSheet;
  const path = APPLE_RETURN_PATHS[Platform.OS === "web" ? "web" : "phone"];
  return applePagePrompt(AUTHORIZATION_ENDPOINT, apiUrl + path);
}
