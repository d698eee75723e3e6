import { Agent } from "node:http";

import type { VisitEvent } from "@fingerpost/contract/routes/visits";
import axios from "axios";

export const SAFARI =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1";

const http = axios.create({
  httpAgent: new Agent({ keepAlive: true, maxSockets: 32 }),
  validateStatus: null,
});

let visitors = 0;

/** The headers of someone who has not visited before. The address is only ever a header's text. */
export function newVisitorHeaders() {
  const n = ++visitors;
  return {
    "user-agent": SAFARI,
    "x-forwarded-for": `10.${(n >> 16) & 255}.${(n >> 8) & 255}.${n & 255}`,
  };
}

/** A new visitor to a page, who sends beacons as its script does and gives each answer's status. */
export function visitorTo(baseUrl: string, pageId: string, headers: Record<string, string> = {}) {
  const own = { ...newVisitorHeaders(), "content-type": "text/plain;charset=UTF-8", ...headers };
  return async (kind: VisitEvent["kind"], fields: Partial<VisitEvent> = {}, url = baseUrl) =>
    (
      await http.post(`${url}/events`, JSON.stringify({ pageId, kind, ...fields }), {
        headers: own,
      })
    ).status;
}

/** That many new visitors view a page, and the first `tappers` of them tap a block. */
export async function sendVisits(
  page: { id: string; url: string },
  { views = 1, tappers = 0, tapsEach = 1, blockId = "", utmSource = "" },
) {
  await Promise.all(
    Array.from({ length: views }, async (_, index) => {
      const send = visitorTo(new URL(page.url).origin, page.id);
      await send("view", { utmSource });
      if (index >= tappers) return;
      for (let tap = 0; tap < tapsEach; tap++) await send("tap", { blockId });
    }),
  );
}
