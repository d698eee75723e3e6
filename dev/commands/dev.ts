// `npm run dev`: the server and the app, each reloading as its source changes.

import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { exitOnStartError, stopOnSignal } from "@fingerpost/server/process";

import { requireFreePort } from "../ports";
import { ensureDatabase } from "../server/database";
import { devSettings } from "../server/start";
import { readEnvironment, readPort, readReach } from "./options";

/** Expo's CLI then needs no account, network or answer to a prompt. */
const QUIET_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

function run(command: string, args: string[], environment: NodeJS.ProcessEnv): ChildProcess {
  return spawn(command, args, {
    cwd: path.join(import.meta.dirname, ".."),
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

async function develop(): Promise<void> {
  const [port, appPort] = [readPort("PORT"), readPort("APP_PORT")];
  const { lan, hostname } = readReach();
  await requireFreePort(port, "PORT");
  await requireFreePort(appPort, "APP_PORT");
  // Checked here too, since the watcher outlives a server that refuses to start.
  await ensureDatabase(devSettings({ port, environment: readEnvironment() }).DATABASE_URL);

  const watch = ["watch", "--clear-screen=false", "commands/dev-server.ts"];
  const children = [
    run("tsx", [...watch, ...process.argv.slice(2)], { APP_URL: `http://${hostname}:${appPort}` }),
    run("expo", ["start", "--web", lan ? "--lan" : "--localhost", "--port", String(appPort)], {
      ...QUIET_EXPO,
      EXPO_PUBLIC_API_URL: `http://${hostname}:${port}`,
    }),
  ];
  const exits = children.map((child) => once(child, "exit"));

  async function stop(): Promise<void> {
    for (const child of children) child.kill("SIGINT");
    await Promise.all(exits);
  }

  stopOnSignal(stop);
  [process.exitCode] = await Promise.race(exits);
  await stop();
}

await develop().catch(exitOnStartError);
