import { sessions } from "@fingerpost/database/schema/accounts";
import { HOUR_MS } from "@fingerpost/rules/time";
import { sweepAccounts } from "@fingerpost/server/accounts/sweep";
import { eq } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { checkedApi } from "../support/checked-api";
import { sharedServer } from "../support/shared-server";
import { databaseText, newAddress, signInSteps } from "../support/sign-in";

const server = await sharedServer({ environment: { LOG_LEVEL: "silent" } });
const { api: visitor } = server;
const { mail } = server.standIns;
const { answerTo, finish, sessionOf } = signInSteps(server);

const WRONG = { status: 401, code: "wrong_credentials", message: "Wrong e-mail or password" };
const SIGNED_OUT = { status: 401, code: "signed_out" };

const signIn = (email: string, password: string) => visitor.signIn({ body: { email, password } });

describe("signing up", () => {
  test("the password works only once the mailed code is entered", async () => {
    const body = { email: newAddress(), password: "a first password" };
    const step = await visitor.signUp({ body });
    await expect(visitor.signIn({ body })).rejects.toMatchObject(WRONG);

    const { user } = await finish(step);
    expect(user).toMatchObject({ email: body.email, authProvider: "email", plan: "free" });
    expect(await visitor.signIn({ body })).toMatchObject({ user });
  });

  test("a stranger's sign-up for the same address, earlier or later, plants no password", async () => {
    const email = newAddress();
    const strangers = { body: { email, password: "the stranger's password" } };
    await answerTo(await visitor.signUp(strangers));
    const own = await answerTo(
      await visitor.signUp({ body: { email, password: "the owner's own" } }),
    );
    const later = await answerTo(await visitor.signUp(strangers));

    await visitor.submitCode({ body: own });
    await expect(visitor.submitCode({ body: later })).rejects.toMatchObject({
      code: "has_account",
    });
    await expect(visitor.signIn(strangers)).rejects.toMatchObject(WRONG);
    expect(await signIn(email, "the owner's own")).toHaveProperty("token");
  });

  test("only the mailbox learns whether an address has an account", async () => {
    const [taken, free] = [(await server.signUp()).email, newAddress()];
    const password = "another password";
    for (const email of [taken, free]) {
      await expect(signIn(email, password)).rejects.toMatchObject(WRONG);
      for (const ask of [visitor.signUp, visitor.resetPassword]) {
        const { challenge, ...rest } = await ask({ body: { email, password } });
        expect(rest).toEqual({ sentTo: email });
        await expect(visitor.submitCode({ body: { challenge, code: "000000" } })).rejects.toThrow(
          "Wrong code. 4 tries left.",
        );
      }
    }
    const subjects = async (to: string) => (await mail.sentTo(to)).map(({ subject }) => subject);
    expect(await subjects(taken)).toContain("You already have a Fingerpost account");
    expect(await subjects(free)).toContain("This address has no Fingerpost account");
  });

  test("a code that the mail server refuses is sent on a later try", async () => {
    const send = vi
      .spyOn(server.context.services.mailer, "send")
      .mockRejectedValue(new Error("421"));
    onTestFinished(() => send.mockRestore());
    const email = newAddress();
    const step = await visitor.signUp({ body: { email, password: "a first password" } });
    expect(await mail.sentTo(email)).toEqual([]);

    send.mockRestore();
    await server.hurryJobs();
    await expect.poll(() => mail.sentTo(email)).toHaveLength(1);
    expect((await finish(step)).user.email).toBe(email);
  });

  test("an address that is never confirmed is forgotten", async () => {
    const email = newAddress();
    await answerTo(await visitor.signUp({ body: { email, password: "a first password" } }));
    expect(await databaseText(server)).toContain(email);
    server.clock.advance(2 * HOUR_MS);
    await sweepAccounts.run(server.context);
    expect(await databaseText(server)).not.toContain(email);
  });

  test.each([
    [{ email: "name@example", password: "long enough" }, "email", /like name@example.com/],
    [{ email: "a@example.com,b@example.com", password: "long enough" }, "email", /like name@/],
    [{ email: "name@example.com", password: "short" }, "password", /at least 8/],
    [{ email: "name@example.com", password: "x".repeat(129) }, "password", /up to 128/],
  ])("names what is wrong with %j", async (body, field, message) => {
    await expect(visitor.signUp({ body })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.stringMatching(message) },
    });
  });
});

describe("signing in", () => {
  test("takes the address however it is typed", async () => {
    const { email, password, user } = await server.signUp();
    expect(await signIn(` ${email.toUpperCase()}\n`, password)).toMatchObject({ user });
  });

  test("signing out ends that session and no other", async () => {
    const { api, email, password, user } = await server.signUp();
    const other = sessionOf(await signIn(email, password));
    await api.signOut();
    await expect(api.getAccount()).rejects.toMatchObject(SIGNED_OUT);
    expect(await other.api.getAccount()).toEqual(user);
  });

  test("nothing in the database signs anyone in", async () => {
    const { user, token, password } = await server.signUp();
    const [stored] = await server.context.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, user.id));
    for (const guess of [
      stored!.token,
      `${stored!.token}.`,
      `${stored!.token}.${"A".repeat(43)}=`,
    ]) {
      await expect(checkedApi(server.url, guess).getAccount()).rejects.toMatchObject(SIGNED_OUT);
    }
    const text = await databaseText(server);
    expect(text).not.toContain(token);
    expect(text).not.toContain(password);
    expect(text).not.toContain("127.0.0.1");
  });

  test("ten wrong passwords pause that account on every server, until a reset", async () => {
    const [{ email, password }, bystander] = [await server.signUp(), await server.signUp()];
    const twin = checkedApi((await server.twin()).url);
    for (let tries = 0; tries < 10; tries++) {
      await expect(signIn(email, "a wrong guess")).rejects.toMatchObject(WRONG);
    }
    await expect(twin.signIn({ body: { email, password } })).rejects.toMatchObject({
      status: 429,
      message: expect.stringMatching(/^Too many tries\. Try again in \d+ minutes\.$/),
    });
    expect(await signIn(bystander.email, bystander.password)).toHaveProperty("token");

    await finish(await visitor.resetPassword({ body: { email, password } }));
    expect(await signIn(email, password)).toHaveProperty("token");
  });

  test("right passwords sent together use up no tries", async () => {
    const { email, password } = await server.signUp();
    const steps = await Promise.all(Array.from({ length: 12 }, () => signIn(email, password)));
    expect(new Set(steps.map((step) => sessionOf(step).token)).size).toBe(12);
  });

  test("better-auth's own routes are not served", async () => {
    const response = await fetch(`${server.url}/api/auth/sign-up/email`, { method: "POST" });
    expect(response.status).toBe(404);
  });
});

describe("a new password", () => {
  test("by reset takes effect with its code, and ends every earlier session", async () => {
    const { api, email, password } = await server.signUp();
    const step = await visitor.resetPassword({ body: { email, password: "a new password" } });
    await expect(signIn(email, "a new password")).rejects.toMatchObject(WRONG);
    expect(await api.getAccount()).toMatchObject({ email });

    expect(await (await finish(step)).api.getAccount()).toMatchObject({ email });
    await expect(api.getAccount()).rejects.toMatchObject(SIGNED_OUT);
    await expect(signIn(email, password)).rejects.toMatchObject(WRONG);
    expect(await signIn(email, "a new password")).toHaveProperty("token");
  });

  test("by change keeps this session, ends the others and their codes, and tells the owner", async () => {
    const { api, email, password } = await server.signUp();
    const other = sessionOf(await signIn(email, password));
    await api.changeAccount({ body: { twoStepEnabled: true } });
    const halfWayIn = await answerTo(await signIn(email, password));

    await api.changePassword({ body: { password: "a new password" } });
    expect(await api.getAccount()).toMatchObject({ email });
    await expect(other.api.getAccount()).rejects.toMatchObject(SIGNED_OUT);
    await expect(visitor.submitCode({ body: halfWayIn })).rejects.toMatchObject({
      code: "code_closed",
    });
    expect((await mail.sentTo(email))[0]?.subject).toBe("Your Fingerpost password was changed");
  });
});
