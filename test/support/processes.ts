import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

const POLL_MS = 100;

const hasEnded = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null;

export async function isHealthy(url: string) {
  const response = await fetch(`${url}/health`).catch(() => null);
  await response?.body?.cancel();
  return response?.ok ?? false;
}

/** Runs Node with these arguments, and waits until it answers /health on the PORT that it is given. */
export async function spawnServer(args: string[], environment: Record<string, string>) {
  const url = `http://localhost:${environment.PORT}`;
  const child = spawn(process.execPath, args, { env: { ...process.env, ...environment } });
  const ended = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));

  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  void ended.then(() => process.off("exit", kill));

  while (!(await isHealthy(url))) {
    if (hasEnded(child)) throw new Error(`The server ended as it started:\n${output}`);
    await pause(POLL_MS);
  }
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
