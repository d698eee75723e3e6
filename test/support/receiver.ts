import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

type Answer = (response: ServerResponse, count: number) => unknown;

/** A webhook receiver on loopback, which keeps what it is sent. */
export async function startReceiver(answer: Answer = (response) => response.end()) {
  const received: { headers: Record<string, string>; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    answer(response, received.push({ headers: request.headers as Record<string, string>, body }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}/hook`,
    received,
    stop() {
      server.close().closeAllConnections();
    },
  };
}
