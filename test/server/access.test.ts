import { ApiError } from "@fingerpost/contract/errors";
import { routes } from "@fingerpost/contract/table";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { afterAll, expect, test } from "vitest";

import { startReceiver } from "../support/receiver";
import { type Caller, CALLERS, CASES, NOT_FOUND, OK, prepareCall } from "../support/route-calls";
import { makeScene } from "../support/scene";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const receiver = await startReceiver();
afterAll(receiver.stop);

const RANKS = Object.keys(CALLERS) as Caller[];

const newScene = () => makeScene(server, receiver.url);

async function outcomeOf(send: () => Promise<unknown>) {
  try {
    const answer = await send();
    return { outcome: OK, text: JSON.stringify(answer ?? "") };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { outcome: `${error.status} ${error.code}`, text: error.message };
  }
}

const call = (...what: Parameters<typeof prepareCall>) => prepareCall(...what).then(outcomeOf);

const REFUSALS: Partial<Record<Caller, string>> = {
  signedOut: "401 signed_out",
  stranger: NOT_FOUND,
  revoked: NOT_FOUND,
  editor: "403 forbidden",
  owner: "403 forbidden",
};

// Shared by the calls that should change nothing.
const [untouched, elsewhere] = await Promise.all([newScene(), newScene()]);
const regulars = Object.fromEntries(
  await Promise.all(RANKS.map(async (caller) => [caller, await CALLERS[caller](untouched)])),
);

test("every route has an entry in support/route-calls.ts", () => {
  expect(new Set(CASES.map(({ name }) => name))).toEqual(new Set(Object.keys(routes)));
});

test.each(CASES)("$name is open from $from up", async (entry) => {
  const first = RANKS.indexOf(entry.from);
  const before = await untouched.read();
  for (const caller of RANKS.slice(0, first)) {
    expect((await call(regulars[caller], entry, untouched)).outcome, caller).toBe(REFUSALS[caller]);
  }
  expect(await untouched.read()).toEqual(before);

  const changesNothing = routes[entry.name].method === "GET";
  for (const caller of RANKS.slice(first)) {
    const scene = changesNothing ? untouched : await newScene();
    const account = changesNothing ? regulars[caller] : await CALLERS[caller](scene);
    const { outcome, text } = await call(account, entry, scene);
    expect(outcome, caller).toBe((caller === "holder" && entry.holderGets) || OK);
    if (RANKS.indexOf(caller) < RANKS.indexOf("editor")) expect(text).not.toContain(scene.ids.id);
  }
});

const takesInnerIds = ({ name, foreignGets }: Case) =>
  foreignGets || /:id.*:/.test(routes[name].path);

test.each(CASES.filter(takesInnerIds))("$name reaches nothing of another page", async (entry) => {
  const before = await untouched.read();
  const { outcome, text } = await call(elsewhere.holder, entry, untouched, elsewhere.ids.id);
  expect(outcome).toBe(entry.foreignGets ?? NOT_FOUND);
  expect(text).not.toContain(untouched.secret);
  expect(await untouched.read()).toEqual(before);
});

test.each(CASES.filter(({ from }) => from === "stranger"))(
  "$name needs a recent sign-in only if its entry says so",
  async (entry) => {
    const account = await untouched.stranger();
    // Prepared half way, so that the sign-in grows too old but a code asked for meanwhile does not.
    server.clock.advance(6 * MINUTE_MS);
    const send = await prepareCall(account, entry, untouched);
    server.clock.advance(6 * MINUTE_MS);
    const expected = entry.needsRecentSignIn ? "403 sign_in_again" : OK;
    expect((await outcomeOf(send)).outcome).toBe(expected);
  },
);
