import type { Mailer } from "@fingerpost/providers/mail/mailer";
import { smtpMailer } from "@fingerpost/providers/mail/smtp";
import type { SmsSender } from "@fingerpost/providers/sms/sender";
import * as z from "zod";

import type { SettingsOf } from "../settings-shape";

export const mailSettings = {
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an address like smtps://user:password@mail.example.com",
  }),
  MAIL_FROM: z.string().includes("@", "must be like Fingerpost <hello@example.com>"),
};

export interface MailServices {
  mailer: Mailer;
  sms?: SmsSender;
}

export function mailServices(settings: SettingsOf<typeof mailSettings>): MailServices {
  return { mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }) };
}
