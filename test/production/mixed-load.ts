import { setTimeout as pause } from "node:timers/promises";

import type { Api } from "@fingerpost/contract/client";
import { type ApiError, UNREACHABLE } from "@fingerpost/contract/errors";
import { expect } from "@playwright/test";

import { checkedApi } from "../support/checked-api";
import { link, makePage, uniqueName } from "../support/server";
import { PHONE_BROWSER } from "./deployment";

const KINDS = ["block", "submission", "view", "tap"] as const;
type Kind = (typeof KINDS)[number];

const PAUSE_MS: Record<Kind, number> = { block: 250, submission: 100, view: 20, tap: 20 };
const RECOVERY_TIMEOUT_MS = 60_000;

const byKind = (): Record<Kind, string[]> => ({ block: [], submission: [], view: [], tap: [] });

/** An owner adds blocks while visitors view, tap and answer a form, on every server, until stopped. */
export async function startMixedLoad(urls: string[], owner: { api: Api; token: string }) {
  const fields = [
    { key: "name", label: "Name", kind: "text" as const, required: true, options: [] },
  ];
  const page = await makePage(owner.api, {
    blocks: ["Shop", { type: "form", config: { title: "Say hello", fields } }],
    published: true,
  });
  const pageId = page.id;
  const [linkId, formId] = page.blocks.map(({ id }) => id) as [string, string];

  let visitors = 0;
  const newVisitor = (url: string) =>
    checkedApi(url, undefined, {
      "user-agent": PHONE_BROWSER,
      "x-forwarded-for": `2001:db8:${(++visitors).toString(16)}::1`,
    });

  const writes: Record<Kind, (url: string, name: string) => Promise<unknown>> = {
    block: (url, name) =>
      checkedApi(url, owner.token).addBlock({ params: { id: pageId }, body: link(name) }),
    submission: (url, name) =>
      newVisitor(url).submitForm({ body: { pageId, blockId: formId, values: { name } } }),
    async view(url) {
      await fetch(`${url}/${page.slug}`)
        .then((response) => response.text())
        .catch(() => {});
      await newVisitor(url).countEvent({ body: { pageId, kind: "view" } });
    },
    tap: (url) => newVisitor(url).countEvent({ body: { pageId, kind: "tap", blockId: linkId } }),
  };

  const outcome = { page, saved: byKind(), unanswered: byKind(), wronglyRefused: [] as string[] };
  const savedLately = new Set<string>();
  const stopping = new AbortController();

  async function keepWriting(url: string, kind: Kind) {
    while (!stopping.signal.aborted) {
      const name = `${kind}-${uniqueName()}`;
      try {
        await writes[kind](url, name);
        outcome.saved[kind].push(name);
        savedLately.add(`${kind} on ${url}`);
      } catch (error) {
        const { status, message } = error as ApiError;
        if (status === UNREACHABLE || status === 503) outcome.unanswered[kind].push(name);
        else outcome.wronglyRefused.push(`${kind}: ${status} ${message}`);
      }
      await pause(PAUSE_MS[kind]);
    }
  }

  const writers = urls.flatMap((url) => KINDS.map((kind) => keepWriting(url, kind)));

  return {
    /** Waits until each of these servers has saved one more write of each kind. */
    async everyKindSavedOn(...servers: string[]) {
      savedLately.clear();
      const awaited = servers.flatMap((url) => KINDS.map((kind) => `${kind} on ${url}`));
      const missing = () => awaited.filter((write) => !savedLately.has(write));
      await expect.poll(missing, { timeout: RECOVERY_TIMEOUT_MS }).toEqual([]);
    },
    async stop() {
      stopping.abort();
      await Promise.all(writers);
      return outcome;
    },
  };
}
