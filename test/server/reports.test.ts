import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

import { liftTakeDown, takeDown } from "@fingerpost/server/public-page/take-down";
import { describe, expect, test } from "vitest";

import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const OPERATOR = "abuse@example.com";
const server = await sharedServer({ environment: { REPORT_EMAIL: OPERATOR } });

async function publish() {
  const { api, user } = await server.signUp();
  const page = await makePage(api, { blocks: ["A"], published: true });
  const lastMail = async () => (await server.standIns.mail.sentTo(user.email))[0]!.subject;
  return { api, page, params: { id: page.id }, lastMail };
}

const report = (slug: string, fields: Record<string, string>) =>
  fetch(`${server.url}/report/${slug}`, { method: "POST", body: new URLSearchParams(fields) });

const reportsOn = async (slug: string) =>
  (await server.standIns.mail.sentTo(OPERATOR)).filter(({ subject }) => subject.includes(slug));

describe("a report", () => {
  test("reaches the operator with the visitor's words quoted", async () => {
    const { page } = await publish();
    const details = "Asks for my bank login\r\nReason: none";
    const answer = await report(page.slug, {
      reason: "Scam or phishing",
      details,
      email: " Visitor@Example.com ",
    });

    expect(await answer.text()).toContain("Report sent");
    const [mail] = await reportsOn(page.slug);
    expect(mail!.subject).toBe(`Report on /${page.slug}: Scam or phishing`);
    expect(mail!.text).toContain("Reported by: visitor@example.com");
    expect(mail!.text).toContain(`npm run take-down -- ${page.id}`);
    expect(mail!.text).toContain("> Asks for my bank login\n> Reason: none");
  });

  test("with a mistake comes back with the cause and what was typed", async () => {
    const { page } = await publish();
    const answer = await report(page.slug, { details: "My long account of it", email: "nobody" });

    expect(answer.status).toBe(400);
    expect(await answer.text()).toMatch(
      /Choose what is wrong.*My long account of it.*Enter an e-mail address/s,
    );
    expect(await reportsOn(page.slug)).toEqual([]);
  });

  test("can't flood the operator", async () => {
    const { page } = await publish();
    const send = () => report(page.slug, { reason: "Impersonation", details: "", email: "" });
    await Promise.all(Array.from({ length: 20 }, send));

    const refused = await send();
    expect(refused.status).toBe(429);
    expect(await refused.text()).toContain("Too many reports about this page");
    expect(await reportsOn(page.slug)).toHaveLength(20);
  });

  test("reveals nothing about an unpublished page", async () => {
    const { api, page, params } = await publish();
    await api.unpublishPage({ params });
    const answer = await fetch(`${server.url}/report/${page.slug}`);
    expect(answer.status).toBe(404);
    expect(await answer.text()).toBe(await (await fetch(`${server.url}/nobody-here`)).text());
  });
});

describe("taking a page down", () => {
  test("holds from the next request until it is lifted, and the owner is told of both", async () => {
    const { api, page, params, lastMail } = await publish();
    expect((await fetch(page.url)).status).toBe(200);

    await takeDown(server.context, ` ${page.url.toUpperCase()}/?utm_source=mail`);
    expect((await fetch(page.url)).status).toBe(404);
    await expect(api.publishPage({ params })).rejects.toMatchObject({ code: "taken_down" });
    expect(await lastMail()).toBe(`Your page /${page.slug} was taken down`);
    expect(await takeDown(server.context, page.id)).toContain("already taken down");

    await liftTakeDown(server.context, page.slug);
    expect(await lastMail()).toBe(`You can publish /${page.slug} again`);
    await api.publishPage({ params });
    expect((await fetch(page.url)).status).toBe(200);
  });

  test("is a command, which names a page that it can't find", async () => {
    const { page } = await publish();
    const { DATABASE_URL, PUBLIC_URL, APP_SECRET, SMTP_URL, MAIL_FROM } = server.context.settings;
    const settings = {
      DATABASE_URL,
      PUBLIC_URL,
      APP_SECRET,
      SMTP_URL,
      MAIL_FROM,
      TRUST_PROXY: "none",
    };
    const command = createRequire(import.meta.url).resolve("@fingerpost/server/commands/take-down");
    const run = (name: string) =>
      promisify(execFile)(process.execPath, ["--import", "tsx", command, name], {
        env: { ...process.env, ...settings },
      });

    expect((await run(page.slug)).stdout).toContain(`/${page.slug} is taken down`);
    expect((await fetch(page.url)).status).toBe(404);
    await expect(run("nobody-here")).rejects.toThrow(
      'No page has the link, slug or id "nobody-here"',
    );
  });
});
