import type { Queries } from "@fingerpost/database/connection";
import type { Mail } from "@fingerpost/providers/mail/mailer";

import { type Job, queueJob } from "../jobs/job";

export const sendMail: Job<Mail> = {
  name: "send-mail",
  run: ({ services }, mail) => services.mailer.send(mail),
};

/** Sends a mail, and keeps trying. Given a transaction, it goes only if that commits. */
export function queueMail(db: Queries, mail: Mail): Promise<void> {
  return queueJob(db, sendMail, mail);
}
