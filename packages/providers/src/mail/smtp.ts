import { SECOND_MS } from "@fingerpost/rules/time";
import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

const TIMEOUT_MS = 20 * SECOND_MS;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...mail }) {
      // As a string, `to` would be read as a list of recipients.
      await transport.sendMail({ ...mail, from, to: { name: "", address: to } });
    },
  };
}
