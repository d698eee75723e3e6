import { randomInt } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { StartError } from "@fingerpost/server/start-error";

export async function isListening(port: number): Promise<boolean> {
  const socket = connect({ port, host: "localhost" });
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  if (await isListening(port)) {
    throw new StartError(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`);
  }
}

/** From below the range that the system hands out, so no other socket takes it meanwhile. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(11_000, 32_768);
  return (await isListening(port)) ? findFreePort() : port;
}
