import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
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

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
