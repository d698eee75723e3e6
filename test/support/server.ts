import { randomUUID } from "node:crypto";

import type { Api } from "@fingerpost/contract/client";
import { findFreePort } from "@fingerpost/dev/ports";
import { signUp } from "@fingerpost/dev/seed/accounts";
import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { databaseUrlFor, dropDatabase } from "@fingerpost/dev/server/database";
import { type DevOptions, startDevServer } from "@fingerpost/dev/server/start";
import { blockTitle } from "@fingerpost/rules/block-types";
import type { Page } from "@fingerpost/rules/page";
import type { PlanId } from "@fingerpost/rules/plans";

import { checkedApi } from "./checked-api";

export const uniqueName = () => randomUUID().slice(0, 8);

/** Runs at the real clock's pace, from wherever it was last put. */
function createClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (time: string | Date) => void (offsetMs = new Date(time).getTime() - Date.now()),
    advance: (ms: number) => void (offsetMs += ms),
    reset: () => void (offsetMs = 0),
  };
}

/** The server with stand-ins, on a database and a port of its own. */
export async function startTestServer(options: Partial<DevOptions> = {}) {
  const databaseUrl = databaseUrlFor(`fingerpost_test_${uniqueName()}`);
  const clock = createClock();
  const shared = {
    ...options,
    environment: { DATABASE_URL: databaseUrl, LOG_LEVEL: "error", ...options.environment },
    services: { clock: clock.now, ...options.services },
  };
  const server = await startDevServer({ port: await findFreePort(), ...shared });
  const twins: { stop(): Promise<void> }[] = [];

  return {
    ...server,
    databaseUrl,
    clock,
    /** Calls as nobody. */
    api: checkedApi(server.url),

    async signUp({ plan = "free" as PlanId, email = `${uniqueName()}@example.com` } = {}) {
      const account = await signUp(server, { email, password: "a long test password" });
      if (plan !== "free") await setPlan(server, account.user.id, plan);
      return {
        ...account,
        user: { ...account.user, plan },
        api: checkedApi(server.url, account.token),
      };
    },

    /** Another server on the same database, behind the same public address. */
    async twin() {
      const twin = await startDevServer({
        ...shared,
        port: await findFreePort(),
        environment: { PUBLIC_URL: server.url, ...shared.environment },
        standIns: server.standIns,
      });
      twins.push(twin);
      return twin;
    },

    /** Makes every waiting job due now, retries included. */
    async hurryJobs() {
      await server.context.db.$client.query(`
        select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now()),
          pg_notify('jobs:insert', '{"count":10}')`);
    },

    async stop() {
      await Promise.all(twins.map((twin) => twin.stop()));
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

type BlockBody = Parameters<Api["addBlock"]>[0]["body"];

export const link = (title: string) =>
  ({
    type: "link",
    config: { title, url: `https://example.com/${encodeURIComponent(title)}` },
  }) as const;

/** A page with these blocks, where a string is a link with that title. */
export async function makePage(
  api: Api,
  {
    blocks = [] as (string | BlockBody)[],
    published = false,
    title = "Studio",
    slug = `page-${uniqueName()}`,
    timeZone = "UTC",
  } = {},
) {
  const { id } = await api.createPage({ body: { title, slug, timeZone } });
  const params = { id };
  for (const block of blocks) {
    await api.addBlock({ params, body: typeof block === "string" ? link(block) : block });
  }
  return published ? api.publishPage({ params }) : api.getPage({ params });
}

export const titlesOf = (page: Pick<Page, "blocks">) => page.blocks.map(blockTitle);
