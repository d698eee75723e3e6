import { once } from "node:events";
import { callbackify } from "node:util";

import { findFreePort } from "@fingerpost/dev/ports";
import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

const LOGIN = { username: "fingerpost", password: "p@ss word" };

/** Long enough for a mail's third retry. */
const DELIVERY_TIMEOUT_MS = 90_000;

/** A mail server on loopback that wants a password, as an operator's would. It starts stopped. */
export async function createMailServer() {
  const port = await findFreePort();
  const received: { to: string; text: string }[] = [];
  let running: SMTPServer | undefined;

  async function receive(stream: SMTPServerDataStream, { envelope }: SMTPServerSession) {
    const { text = "" } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) received.push({ to: address, text });
  }

  return {
    url: `smtp://${LOGIN.username}:${encodeURIComponent(LOGIN.password)}@127.0.0.1:${port}`,

    async start() {
      running = new SMTPServer({
        disabledCommands: ["STARTTLS"],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onData: callbackify(receive),
        onAuth({ username, password }, _session, done) {
          const isKnown = username === LOGIN.username && password === LOGIN.password;
          done(null, isKnown ? { user: username } : {});
        },
      });
      // A client that is killed resets its connection.
      running.on("error", () => {});
      await once(running.listen(port, "127.0.0.1"), "listening");
    },

    async stop() {
      await new Promise<void>((resolve) => (running ? running.close(resolve) : resolve()));
      running = undefined;
    },

    async codeFor(address: string) {
      const code = () => received.findLast(({ to }) => to === address)?.text.match(/\d{6}/)?.[0];
      await expect.poll(code, { timeout: DELIVERY_TIMEOUT_MS }).toBeDefined();
      return code()!;
    },
  };
}

export type MailServer = Awaited<ReturnType<typeof createMailServer>>;
