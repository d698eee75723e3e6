import type { Queries } from "@fingerpost/database/connection";
import type { Mail } from "@fingerpost/providers/mail/mailer";

import { type Job, queueJobs } from "../jobs/job";

export const sendMail: Job<Mail> = {
  name: "send-mail",
  run: ({ services }, mail) => services.mailer.send(mail),
};

/** Sends mail, and keeps trying. Given a transaction, it goes only if that commits. */
export function queueMail(db: Queries, mail: Mail | Mail[]): Promise<void> {
  return queueJobs(db, sendMail, [mail].flat());
}
