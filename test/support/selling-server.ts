import { afterEach } from "vitest";

import { sharedServer } from "./shared-server";
import { openShop } from "./shop";

/** A server for a file's selling tests, whose provider is up again after each. */
export async function sellingServer() {
  const server = await sharedServer();
  const { selling: provider, mail } = server.standIns;
  afterEach(() => void (provider.conditions.isDown = false));

  return {
    server,
    provider,
    mail,
    shopOf: (...blocks) => openShop(server, { blocks }),
    subjects: async (to: string) => (await mail.sentTo(to)).map(({ subject }) => subject),
    async pay({ payUrl = "" }) {
      await provider.capture(payUrl);
      await provider.sendWebhook(payUrl, "payment_link.paid");
    },
  };
}
