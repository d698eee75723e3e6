import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { z } from "zod";
import { StartError } from "@fingerpost/server/start-error";

const portSchema = z.coerce.number().int().min(1).max(65_535);

export function readPort(name: "PORT" | "APP_PORT"): number {
  const usual = { PORT: 4000, APP_PORT: 8081 }[name];
  const port = portSchema.safeParse(process.env[name] || usual);
  if (!port.success) throw new StartError(`${name} must be a number from 1 to 65535.`);
  return port.data;
}

/** `--lan` opens the servers to the local network, so that a real phone can reach them. */
export function readReach(): { lan: boolean; hostname: string } {
  const { lan = false } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  if (!lan) return { lan, hostname: "localhost" };

  const hostname = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal)?.address;
  if (!hostname) throw new StartError("--lan needs a network, and this computer is on none.");
  return { lan, hostname };
}

/** An empty variable leaves its development default in place. */
export function readEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}
