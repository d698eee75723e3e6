import { challenges, type Intent } from "@fingerpost/database/schema/accounts";
import type { Mail } from "@fingerpost/providers/mail/mailer";
import { CODE_MINUTES } from "@fingerpost/rules/accounts";
import { and, eq, gt } from "drizzle-orm";

import type { Job } from "../jobs/job";
import { unseal } from "../secrets";
import { findUserByEmail } from "./users";

type Message = Pick<Mail, "subject" | "text">;

const IGNORE = "If this wasn't you, ignore this message. Nothing has changed.";

const WORDS: Record<Intent["kind"], { use: string; otherwise: string }> = {
  signUp: { use: "finish making your account", otherwise: IGNORE },
  resetPassword: { use: "set your new password", otherwise: IGNORE },
  linkIdentity: { use: "confirm your address", otherwise: IGNORE },
  confirmPhone: { use: "confirm your number", otherwise: IGNORE },
  twoStep: { use: "finish signing in", otherwise: "If this wasn't you, change your password." },
};

function codeMessage({ kind }: Intent, code: string): Message {
  const subject = `${code} is your Fingerpost code`;
  const { use, otherwise } = WORDS[kind];
  const how = `Enter it within ${CODE_MINUTES} minutes to ${use}. Never share it.`;
  return { subject, text: `${subject}.\n\n${how}\n\n${otherwise}` };
}

/** Only the address's own mailbox learns whether it has an account. */
function noticeInstead({ kind }: Intent, hasAccount: boolean): Message | undefined {
  if (kind === "signUp" && hasAccount) {
    return {
      subject: "You already have a Fingerpost account",
      text: `Someone tried to sign up with this address, but it already has an account. Sign in, or choose "Forgot password?" to set a new password.\n\n${IGNORE}`,
    };
  }
  if (kind === "resetPassword" && !hasAccount) {
    return {
      subject: "This address has no Fingerpost account",
      text: `Someone asked to reset a password for this address, but it has no account. Try another of your addresses, or sign up.\n\n${IGNORE}`,
    };
  }
}

export const sendCode: Job<{ challengeId: string; sealedCode: string }> = {
  name: "send-code",
  isUrgent: true,
  async run(context, { challengeId, sealedCode }) {
    const { db, services } = context;
    const [challenge] = await db
      .select()
      .from(challenges)
      .where(and(eq(challenges.id, challengeId), gt(challenges.expiresAt, context.now())));
    if (!challenge) return;

    const { email, phone, intent } = challenge;
    const message = codeMessage(intent, unseal(context, "sent codes", sealedCode));
    if (phone) {
      if (!services.sms) throw new Error("This server has no SMS service");
      return services.sms.send({ to: phone, text: message.text });
    }
    const notice = noticeInstead(intent, Boolean(await findUserByEmail(db, email)));
    return services.mailer.send({ to: email, ...(notice ?? message) });
  },
};
