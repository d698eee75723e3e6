import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import path from "node:path";

import { findFreePort } from "@fingerpost/dev/ports";
import { devices } from "@playwright/test";

import { checkedApi } from "../support/checked-api";
import { uniqueName } from "../support/server";
import type { MailServer } from "./mail-server";

/** What `npm start` runs. */
export const BUILT_SERVER = path.join(import.meta.dirname, "../../apps/server/dist/main.js");

/** Production takes a headless browser for a bot. */
export const PHONE_BROWSER = devices["Pixel 7"].userAgent;

export const newLogin = () => ({
  email: `${uniqueName()}@example.com`,
  password: `a password of ${uniqueName()}`,
});

/** The settings that production requires, and no others but the port and a loopback host. */
export async function requiredSettings(databaseUrl: string, mail: MailServer) {
  const port = await findFreePort();
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${port}`,
    APP_SECRET: randomBytes(32).toString("hex"),
    TRUST_PROXY: "127.0.0.1,::1",
    SMTP_URL: mail.url,
    MAIL_FROM: "Fingerpost <hello@example.com>",
    HOST: "localhost",
    PORT: String(port),
  };
}

/** Asks for an account. The function that it gives waits for the mailed code and signs in. */
export async function beginSignUp(url: string, mail: MailServer) {
  const login = newLogin();
  const { challenge } = await checkedApi(url).signUp({ body: login });
  return async () => {
    const code = await mail.codeFor(login.email);
    const session = await checkedApi(url).submitCode({ body: { challenge, code } });
    assert("token" in session);
    return { ...login, ...session, code, api: checkedApi(url, session.token) };
  };
}

export async function signUp(url: string, mail: MailServer) {
  const finish = await beginSignUp(url, mail);
  return finish();
}
