import { expect, test } from "vitest";

import { inHashingTurn } from "./hashing";

test("a flood from one address is cut short, and another address goes ahead of it", async () => {
  const served: string[] = [];
  const ask = (ip: string) => inHashingTurn(ip, async () => served.push(ip));
  const flood = Promise.allSettled(Array.from({ length: 600 }, () => ask("192.0.2.1")));
  await ask("192.0.2.2");

  expect(served.indexOf("192.0.2.2")).toBeLessThanOrEqual(2);
  const outcomes = await flood;
  expect(outcomes[400]).toMatchObject({ status: "fulfilled" });
  expect(outcomes[599]).toMatchObject({ reason: { status: 503 } });
});
