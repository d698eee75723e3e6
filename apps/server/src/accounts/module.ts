import type { Module } from "../module";
import { addAppleReturns, revokeAppleGrant } from "./apple";
import { resendCode } from "./challenges";
import { deleteAccount } from "./delete-account";
import { hashInTurn } from "./hashing";
import { signInOptions, signInWithIdentity } from "./identities";
import { proposePassword, replacePassword, signInWithPassword } from "./passwords";
import { twoStepPhoneSchema } from "./phone-number";
import { confirmPhone, loadSecurity, proposePhone, setPhone, setTwoStep } from "./security";
import { sendCode } from "./send-code";
import { closeSession } from "./sessions";
import { submitCode } from "./submit-code";
import { sweepAccounts } from "./sweep";
import { loadUser } from "./users";

export const accountsModule: Module = {
  routes({ on, app }, context) {
    on("getSignInOptions", ({ reply }) => {
      reply.header("cache-control", "no-store");
      return signInOptions(context);
    });
    on("signUp", ({ body, request }) => proposePassword(context, "signUp", body, request.ip));
    on("signIn", ({ body, request }) =>
      "idToken" in body
        ? signInWithIdentity(context, body)
        : signInWithPassword(context, body, request.ip),
    );
    on("resetPassword", ({ body, request }) =>
      proposePassword(context, "resetPassword", body, request.ip),
    );
    on("submitCode", ({ body }) => submitCode(context, body));
    on("resendCode", ({ body }) => resendCode(context, body.challenge));
    on("signOut", ({ caller }) => closeSession(context, caller.sessionId));
    app.register((scope) => addAppleReturns(scope, context));

    on("getAccount", ({ caller }) => loadUser(context, caller.userId));
    on("changeAccount", ({ caller, body }) =>
      setTwoStep(context, caller.userId, body.twoStepEnabled),
    );
    on("deleteAccount", ({ caller }) => deleteAccount(context, caller));
    on("getSecurity", ({ caller }) => loadSecurity(context, caller));
    on("changePassword", async ({ caller, body, request }) =>
      replacePassword(context, caller, await hashInTurn(request.ip, body.password)),
    );
    on("addPhone", ({ caller, body }) =>
      proposePhone(context, caller, twoStepPhoneSchema.parse(body).phone),
    );
    on("confirmPhone", ({ caller, body }) => confirmPhone(context, caller, body));
    on("removePhone", ({ caller }) => setPhone(context, caller.userId, null));
  },
  jobs: [sendCode, revokeAppleGrant, sweepAccounts],
};
