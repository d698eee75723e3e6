// `npm run dev:server`: the server with its stand-ins and sample data.

import { exitOnStartError, stopOnSignal } from "@fingerpost/server/process";
import type { FastifyInstance } from "fastify";

import { requireFreePort } from "../ports";
import { seedOnce } from "../seed";
import { SAMPLE_SLUG, TEST_LOGINS } from "../seed/logins";
import { startDevServer } from "../server/start";
import { readEnvironment, readPort, readReach } from "./options";

/** Set by `npm run dev`, which runs the app beside this server. */
const appUrl = process.env.APP_URL;

/** Mail links to the app at /app, where production serves it. */
function forwardToApp(app: FastifyInstance): void {
  for (const path of appUrl ? ["/", "/app", "/app/*"] : []) {
    app.get(path, ({ url }, reply) => reply.redirect(appUrl + url.replace(/^\/app/, "")));
  }
}

function printDirections(serverUrl: string, lan: boolean): void {
  const rows = {
    ...(appUrl && { App: appUrl }),
    ...(appUrl && lan && { "Expo Go": appUrl.replace("http:", "exp:") }),
    Server: serverUrl,
    "Sample page": `${serverUrl}/${SAMPLE_SLUG}`,
    Mailbox: `${serverUrl}/dev/mailbox`,
  };
  console.log("\nFingerpost is running. Ctrl-C stops it.\n");
  for (const [name, url] of Object.entries(rows)) console.log(`  ${name.padEnd(13)}${url}`);
  console.log("\n  Test logins");
  for (const [name, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${name.padEnd(13)}${email.padEnd(22)}${password}`);
  }
  console.log();
}

async function serve(): Promise<void> {
  const port = readPort("PORT");
  const { lan, hostname } = readReach();
  await requireFreePort(port, "PORT");

  const server = await startDevServer({
    port,
    environment: {
      PUBLIC_URL: `http://${hostname}:${port}`,
      ...readEnvironment(),
      HOST: lan ? "0.0.0.0" : "localhost",
    },
    routes: forwardToApp,
    appOrigins: ["localhost", "127.0.0.1", hostname].map(
      (host) => new RegExp(`^http://${host.replaceAll(".", "\\.")}:\\d+$`),
    ),
  });
  await seedOnce(server);
  stopOnSignal(server.stop);
  printDirections(server.context.settings.PUBLIC_URL, lan);
}

await serve().catch(exitOnStartError);
