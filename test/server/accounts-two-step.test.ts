import assert from "node:assert/strict";
import { randomInt } from "node:crypto";

import { MINUTE_MS } from "@fingerpost/rules/time";
import { describe, expect, onTestFinished, test } from "vitest";

import { checkedApi } from "../support/checked-api";
import { spawnServerBeside } from "../support/server-beside";
import { sharedServer } from "../support/shared-server";
import { databaseText, otherThan, signInSteps } from "../support/sign-in";

const server = await sharedServer();
const { api: visitor } = server;
const { mail } = server.standIns;
const { answerTo, finish, proofFrom, sessionOf } = signInSteps(server);

async function withTwoStep() {
  const account = await server.signUp();
  const user = await account.api.changeAccount({ body: { twoStepEnabled: true } });
  const { email, password } = account;
  return { ...account, user, signIn: () => visitor.signIn({ body: { email, password } }) };
}

const submit = (challenge: string, code: string, api = visitor) =>
  api.submitCode({ body: { challenge, code } });

test("all three ways in ask for a code, until two-step is turned off", async () => {
  const { api, email, user, signIn } = await withTwoStep();
  const ways = [
    signIn,
    async () => visitor.signIn({ body: await proofFrom("google", email) }),
    async () => visitor.signIn({ body: await proofFrom("apple", email) }),
  ];
  for (const way of ways) expect((await finish(await way())).user).toEqual(user);
  await api.changeAccount({ body: { twoStepEnabled: false } });
  for (const way of ways) expect(await way()).toHaveProperty("token");
});

test("changes to security need a sign-in from the last ten minutes", async () => {
  const { api, email, password } = await server.signUp();
  const turnOn = { body: { twoStepEnabled: true } };
  expect(await api.getSecurity()).toMatchObject({ signedInLately: true });
  server.clock.advance(11 * MINUTE_MS);
  expect(await api.getSecurity()).toMatchObject({ signedInLately: false });
  await expect(api.changeAccount(turnOn)).rejects.toMatchObject({
    status: 403,
    code: "sign_in_again",
  });

  const fresh = sessionOf(await visitor.signIn({ body: { email, password } }));
  expect(await fresh.api.changeAccount(turnOn)).toMatchObject(turnOn.body);
});

describe("a code", () => {
  test("is accepted with a space in it, and is stored only as a hash", async () => {
    const { challenge, code } = await answerTo(await (await withTwoStep()).signIn());
    expect(await databaseText(server)).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(await submit(challenge, `${code.slice(0, 3)} ${code.slice(3)}`)).toHaveProperty("token");
  });

  test("works once, even when sent three times together", async () => {
    const { challenge, code } = await answerTo(await (await withTwoStep()).signIn());
    const outcomes = await Promise.all(
      [1, 2, 3].map(() =>
        submit(challenge, code).then(
          () => "signed_in",
          (error) => error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["code_closed", "code_closed", "signed_in"]);
  });

  test("expires after ten minutes, and a resent one replaces it", async () => {
    const step = await (await withTwoStep()).signIn();
    const { challenge, code } = await answerTo(step);
    server.clock.advance(10 * MINUTE_MS);
    await expect(submit(challenge, code)).rejects.toMatchObject({ code: "code_expired" });

    await visitor.resendCode({ body: { challenge } });
    await expect(submit(challenge, code)).rejects.toMatchObject({ code: "wrong_code" });
    expect(await finish(step)).toHaveProperty("token");
  });

  test("is checked five times when 30 guesses reach two server processes at once", async () => {
    const beside = await spawnServerBeside(server);
    onTestFinished(async () => void (await beside.stop()));
    const twin = checkedApi(beside.url);
    const { challenge, code } = await answerTo(await (await withTwoStep()).signIn());
    const refusals = await Promise.all(
      Array.from({ length: 30 }, (_, turn) =>
        submit(challenge, otherThan(code), turn % 2 ? twin : visitor).catch((error) => error.code),
      ),
    );
    expect(refusals.sort()).toEqual([
      ...Array(25).fill("too_many_tries"),
      ...Array(5).fill("wrong_code"),
    ]);
    await expect(submit(challenge, code)).rejects.toThrow("Too many tries. Ask for a new code.");
  });

  test("can't be guessed at for ever by asking for new ones", async () => {
    const { email, signIn } = await withTwoStep();
    const step = await visitor.resetPassword({ body: { email, password: "a stranger's choice" } });
    for (let round = 0; round < 5; round++) {
      const { challenge, code } = await answerTo(step);
      for (let guess = 0; guess < 5; guess++) {
        await expect(submit(challenge, otherThan(code))).rejects.toMatchObject({
          code: "wrong_code",
        });
      }
      await visitor.resendCode({ body: { challenge } });
    }
    await expect(finish(step)).rejects.toThrow("Too many wrong codes");
    expect(await finish(await signIn())).toHaveProperty("token");
  });

  test("is sent ten times an hour at most", async () => {
    const { challenge } = await answerTo(await (await withTwoStep()).signIn());
    for (let sent = 1; sent < 10; sent++) await visitor.resendCode({ body: { challenge } });
    await expect(visitor.resendCode({ body: { challenge } })).rejects.toThrow(
      "Too many codes sent",
    );
  });
});

describe("by text message", () => {
  async function addingPhone() {
    const account = await withTwoStep();
    const line = randomInt(100, 1000);
    const { challenge } = await account.api.addPhone({
      body: { phone: ` +44 (0)7700 900-${line}` },
    });
    const phone = `+447700900${line}`;
    return { ...account, phone, body: { challenge, code: await mail.lastCode(phone) } };
  }

  test("codes go to a number only while it is confirmed", async () => {
    const { api, email, phone, body, signIn } = await addingPhone();
    expect(await signIn()).toMatchObject({ sentTo: email });

    await api.confirmPhone({ body });
    expect(await api.getSecurity()).toMatchObject({ canText: true, phone });
    const step = await signIn();
    assert("challenge" in step);
    expect(step.sentTo).toBe(`••• ${phone.slice(-3)}`);
    expect(await submit(step.challenge, await mail.lastCode(phone))).toHaveProperty("token");

    await api.removePhone();
    expect(await signIn()).toMatchObject({ sentTo: email });
  });

  test("the code that confirms a number signs nobody in, and serves no other account", async () => {
    const { body } = await addingPhone();
    const other = await server.signUp();
    await expect(visitor.submitCode({ body })).rejects.toMatchObject({ code: "code_closed" });
    await expect(other.api.confirmPhone({ body })).rejects.toMatchObject({ code: "code_closed" });
  });

  test("the mailbox alone can't reset the password", async () => {
    const { api, email, phone, body } = await addingPhone();
    await api.confirmPhone({ body });
    const mailed = await visitor.resetPassword({ body: { email, password: "a new password" } });
    const texted = await visitor.submitCode({ body: await answerTo(mailed) });
    assert("challenge" in texted);
    expect(await api.getAccount()).toMatchObject({ email });

    expect(await submit(texted.challenge, await mail.lastCode(phone))).toHaveProperty("token");
    await expect(api.getAccount()).rejects.toMatchObject({ code: "signed_out" });
  });
});
