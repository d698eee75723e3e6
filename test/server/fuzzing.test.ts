import { randomUUID } from "node:crypto";

import { routes } from "@fingerpost/contract/table";
import { uploadFile } from "@fingerpost/dev/seed/pictures";
import { MAX_BODY_BYTES } from "@fingerpost/rules/limits";
import fc from "fast-check";
import { expect, it } from "vitest";

import { arbitraryInput } from "../support/arbitrary-input";
import { everyBlock, SOME_PICTURE } from "../support/every-block";
import { plainPicture } from "../support/pictures";
import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { newVisitorHeaders } from "../support/visitors";

const server = await sharedServer();

/** Each route gets its own account, so a webhook that one saves is never delivered to. */
async function setUp() {
  const { api, token, email, password } = await server.signUp({ plan: "premium" });
  await api.connectPayments({ body: { keyId: "rzp_test_fuzzing", keySecret: "secret" } });
  const picture = await uploadFile(api, await plainPicture(8, 8).png().toBuffer());
  const page = await makePage(api, { blocks: everyBlock(picture.url), published: true });
  const blockIds = page.blocks.map(({ id }) => id);
  const { slots } = page.blocks.find(({ type }) => type === "booking").config;
  const known = {
    id: [randomUUID(), randomUUID(), blockIds[0]],
    pageId: [page.id],
    blockId: blockIds,
    order: blockIds,
    "places keys": blockIds,
    "config keys": page.blocks.flatMap(({ config }) => Object.keys(config)),
    "values keys": ["name", "email", "level"],
    values: [email, "New"],
    email: [email, "someone@example.com"],
    password: [password],
    code: ["123456"],
    phone: ["+91 98765 43210"],
    keyId: ["rzp_test_other"],
    receipt: ["12345"],
    slug: [page.slug],
    timeZone: ["Asia/Kolkata"],
    url: ["example.com"],
    currency: ["INR", "JPY"],
    amountMinor: [19_900],
    range: [7, 90],
    ...Object.fromEntries(["place", "places"].map((name) => [name, ["a1V", "Zz"]])),
    ...Object.fromEntries(
      ["imageUrl", "avatarUrl"].map((name) => [name, [picture.url, SOME_PICTURE]]),
    ),
    ...Object.fromEntries(
      ["slots", "slotStart", "showFrom", "showUntil", "updatedAt"].map((name) => [name, slots]),
    ),
  };
  return { token, page, known };
}

const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));

it.each(Object.entries(routes))("%s gives no 500 for any input", async (_name, route) => {
  const { token, page, known } = await setUp();

  async function send({ id = page.id, blockId = known.blockId[0], query = {}, payload }) {
    const search = new URLSearchParams(
      Object.entries(query ?? {}).map(([key, value]) => [key, asText(value)]),
    );
    const path = route.path.replace(":id", id).replace(/:\w+/, blockId);
    const answer = await server.app.inject({
      method: route.method,
      url: `${path}?${search}`,
      headers: {
        ...newVisitorHeaders(),
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
      },
      payload,
    });
    expect(answer.statusCode, answer.body).toBeLessThan(500);
    if (answer.statusCode >= 400) expect(answer.json().error.message).toMatch(/\w/);
    return answer.statusCode;
  }

  if (route.path.includes(":id")) {
    for (const id of ["%00", "%ED%A0%BD", "1", randomUUID()])
      expect(await send({ id })).toBeOneOf([400, 404]);
  }
  if (route.body) {
    for (const payload of ["", "{", '{"__proto__": {}}', Buffer.from([0xff, 0xfe, 0])])
      expect(await send({ payload })).toBe(400);
    expect(await send({ payload: JSON.stringify("x".repeat(MAX_BODY_BYTES)) })).toBe(413);
  }

  const inputOf = (schema) => (schema ? arbitraryInput(schema, known) : fc.constant(undefined));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...known.blockId),
      inputOf(route.query),
      inputOf(route.body),
      async (blockId, query, body) => {
        await send({ blockId, query, payload: JSON.stringify(body) });
      },
    ),
    { seed: 2027, numRuns: route.body || route.query ? 80 : 1, endOnFailure: true },
  );
  // Whatever was accepted must still render.
  expect((await server.app.inject(`/${page.slug}`)).statusCode).toBeLessThan(500);
});
