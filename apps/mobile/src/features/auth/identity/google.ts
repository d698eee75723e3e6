import { RETURN_ROUTE } from "@fingerpost/rules/accounts";
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from "expo-auth-session";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { returnUrl } from "./return-url";
import { type IdentityPrompt, promptFailed, returnedParams } from "./service";

const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

function applicationId(): string | undefined {
  const { ios, android } = Constants.expoConfig ?? {};
  return Platform.OS === "ios" ? ios?.bundleIdentifier : android?.package;
}

/** Google gives a browser the token itself, and a phone a code to trade for it. */
export function googlePrompt(endpoints = GOOGLE): IdentityPrompt {
  return async ({ clientId, nonce }) => {
    const usePKCE = Platform.OS !== "web";
    const redirectUri = returnUrl(`${applicationId()}:/${RETURN_ROUTE}`);
    const request = new AuthRequest({
      clientId,
      redirectUri,
      usePKCE,
      responseType: usePKCE ? ResponseType.Code : ResponseType.IdToken,
      scopes: ["openid", "email"],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce },
    });
    const params = returnedParams("google", await request.promptAsync(endpoints));
    if (!params) return null;

    const { code } = params;
    const extraParams = { code_verifier: request.codeVerifier ?? "" };
    const idToken = code
      ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, endpoints)).idToken
      : params.id_token;
    if (!idToken) throw promptFailed("google");
    return { idToken };
  };
}
