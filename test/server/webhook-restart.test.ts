import { findFreePort } from "@fingerpost/dev/ports";
import { signUp } from "@fingerpost/dev/seed/accounts";
import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { databaseUrlFor, dropDatabase } from "@fingerpost/dev/server/database";
import { startDevServer } from "@fingerpost/dev/server/start";
import { expect, onTestFinished, test, vi } from "vitest";

import { makeFormPage } from "../support/forms";
import { startReceiver } from "../support/receiver";
import { uniqueName } from "../support/server";

const PATIENTLY = { timeout: 20_000 };

test("a delivery that is waiting for its retry survives a restart", async () => {
  const { url, received, stop } = await startReceiver((response, count) =>
    response.writeHead(count === 1 ? 503 : 200).end(),
  );
  const environment = { DATABASE_URL: databaseUrlFor(`fingerpost_test_${uniqueName()}`) };
  const start = async () => startDevServer({ port: await findFreePort(), environment });
  let server = await start();
  onTestFinished(async () => {
    stop();
    await server.stop();
    await dropDatabase(environment.DATABASE_URL);
  });

  const email = "ada@example.com";
  const { api, user } = await signUp(server, { email, password: "a long test password" });
  await setPlan(server, user.id, "pro");
  const page = await makeFormPage(api);
  await api.saveWebhook({ params: page.params, body: { url } });
  const { id } = await page.submit({ email });
  await vi.waitFor(() => expect(received).toHaveLength(1), PATIENTLY);

  await server.stop();
  server = await start();

  await vi.waitFor(() => expect(received).toHaveLength(2), PATIENTLY);
  expect(received[1].headers["webhook-id"]).toBe(id);
});
