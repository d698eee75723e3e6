import type { Module } from "../module";
import { resendCode } from "./challenges";
import { proposePassword, signInWithPassword } from "./passwords";
import { sendCode } from "./send-code";
import { closeSession } from "./sessions";
import { submitCode } from "./submit-code";
import { loadUser } from "./users";

export const accountsModule: Module = {
  routes({ on }, context) {
    on("signUp", ({ body }) => proposePassword(context, "signUp", body));
    on("signIn", ({ body }) => signInWithPassword(context, body));
    on("resetPassword", ({ body }) => proposePassword(context, "resetPassword", body));
    on("submitCode", ({ body }) => submitCode(context, body));
    on("resendCode", ({ body }) => resendCode(context, body.challenge));
    on("signOut", ({ caller }) => closeSession(context, caller.sessionId));
    on("getAccount", ({ caller }) => loadUser(context, caller.userId));
  },
  jobs: [sendCode],
};
