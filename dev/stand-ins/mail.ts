import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { callbackify } from "node:util";

import { type MailServices, mailServices } from "@fingerpost/server/mail/services";
import { simpleParser } from "mailparser";
import type pg from "pg";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

import { createMailbox, keepMessage, type Message, readMessages } from "./mailbox";
import { escaped, sendPage } from "./plain-page";
import type { StandIn, StandInOptions } from "./stand-in";

export interface MailStandIn extends StandIn<MailServices> {
  /** What was sent to an address or a number, newest first, once queued mail has gone out. */
  sentTo(to: string): Promise<Message[]>;
  lastCode(to: string): Promise<string>;
}

const INTRODUCTION = "Mail and texts that Fingerpost sent. Reload to see new ones.";

function article({ to, subject, text, attachments, sentAt }: Message): string {
  const details = [`To ${to}`, sentAt, ...attachments.map(({ filename }) => filename)].join(" · ");
  return `<article><h2>${escaped(subject)}</h2><small>${escaped(details)}</small><p>${escaped(text)}</p></article>`;
}

/** An SMTP server on loopback and an SMS service, which both deliver to the mailbox. */
export async function startMailStandIn({ clock }: StandInOptions): Promise<MailStandIn> {
  // Stand-ins start before the server, which lends its database when it adds their routes.
  let pool: pg.Pool;

  function deliver(message: Omit<Message, "sentAt">): Promise<void> {
    return keepMessage(pool, { ...message, sentAt: clock().toISOString() });
  }

  async function receive(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = "", text = "", ...mail } = await simpleParser(stream);
    const attachments = mail.attachments.map(({ filename = "", content }) => ({
      filename,
      content: content.toString(),
    }));
    for (const { address } of session.envelope.rcptTo) {
      await deliver({ to: address, subject, text: text.trim(), attachments });
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: callbackify(receive),
  });
  const listener = smtp.on("error", console.error).listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  return {
    services: {
      ...mailServices({
        SMTP_URL: `smtp://127.0.0.1:${port}`,
        MAIL_FROM: "Fingerpost <hello@fingerpost.example>",
      }),
      sms: { send: (sms) => deliver({ ...sms, subject: "Text message", attachments: [] }) },
    },
    routes(app, { db }) {
      pool ??= db.$client;
      app.addHook("onReady", () => createMailbox(pool));
      app.get<{ Querystring: { to?: string } }>("/dev/mail", ({ query }) =>
        readMessages(pool, query.to),
      );
      app.get("/dev/mailbox", async (_request, reply) =>
        sendPage(reply, "Mailbox", INTRODUCTION + (await readMessages(pool)).map(article).join("")),
      );
    },
    sentTo: (to) => readMessages(pool, to),
    async lastCode(to) {
      const [code] = (await readMessages(pool, to)).flatMap(
        ({ text }) => /^\d{6}/.exec(text) ?? [],
      );
      if (!code) throw new Error(`No code was sent to ${to}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
