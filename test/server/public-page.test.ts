import { hash } from "node:crypto";

import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { DAY_MS, HOUR_MS } from "@fingerpost/rules/time";
import { describe, expect, test } from "vitest";

import { link, makePage, uniqueName } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

const visit = (path: string, init?: RequestInit) =>
  fetch(server.url + path, { redirect: "manual", ...init });
const htmlAt = async (url: string) => (await fetch(url)).text();
const linksIn = (html: string) =>
  [...html.matchAll(/href="https:\/\/example\.com\/(\w+)"/g)].map(([, title]) => title);

async function publish(blocks: NonNullable<Parameters<typeof makePage>[1]>["blocks"] = ["A"]) {
  const { api } = await server.signUp({ plan: "premium" });
  const page = await makePage(api, { blocks, published: true });
  return { api, page, params: { id: page.id } };
}

describe("the short link", () => {
  test("opens in any letter case, with a trailing slash and with a query", async () => {
    const { page } = await publish();
    const html = await htmlAt(page.url);
    expect(html).toContain(`<link rel="canonical" href="${page.url}"`);
    expect(await htmlAt(`${server.url}/${page.slug.toUpperCase()}/?utm_source=bio`)).toBe(html);
  });

  test("answers alike for a draft, an unpublished page and a slug that nobody has", async () => {
    const { api, page, params } = await publish();
    await visit(`/${page.slug}`);
    await api.unpublishPage({ params });
    const draft = await makePage(api, { blocks: ["A"] });

    const slugs = [page.slug, draft.slug, "nobody-here", "a%00b", "%F0%9F%8F%BA"];
    const answers = await Promise.all(slugs.map((slug) => visit(`/${slug}`)));
    expect(answers.map(({ status }) => status)).toEqual(slugs.map(() => 404));
    const bodies = new Set(await Promise.all(answers.map((answer) => answer.text())));
    expect([...bodies]).toEqual([expect.stringContaining("There is no page at this address")]);
  });

  test("redirects from a former slug for 30 days, never permanently", async () => {
    const { api, page, params } = await publish();
    const slug = `moved-${uniqueName()}`;
    await api.changePage({ params, body: { slug } });

    const answer = await visit(`/${page.slug}?utm_source=poster`);
    expect(answer.status).toBe(302);
    expect(answer.headers.get("location")).toBe(`/${slug}?utm_source=poster`);
    server.clock.advance(30 * DAY_MS);
    expect((await visit(`/${page.slug}`)).status).toBe(404);
  });

  test("keeps the new slug of an unpublished page to itself", async () => {
    const { api, page, params } = await publish();
    await api.changePage({ params, body: { slug: `secret-${uniqueName()}` } });
    await api.unpublishPage({ params });
    expect((await visit(`/${page.slug}`)).status).toBe(404);
  });
});

describe("the answer", () => {
  test.each([
    ["gzip, deflate, br", "br"],
    ["gzip, br;q=0", "gzip"],
    ["identity", null],
  ])("to a browser that accepts %s is encoded as %s", async (accepted, encoding) => {
    const { page } = await publish();
    const answer = await fetch(page.url, { headers: { "accept-encoding": accepted } });
    expect(answer.headers.get("content-encoding")).toBe(encoding);
    expect(linksIn(await answer.text())).toEqual(["A"]);
  });

  test("is 304 until visitors would see a difference", async () => {
    const { api, page, params } = await publish();
    const headers = { "if-none-match": (await fetch(page.url)).headers.get("etag")! };
    await api.addBlock({ params, body: { ...link("Hidden"), hidden: true } });
    expect((await fetch(page.url, { headers })).status).toBe(304);
    await api.addBlock({ params, body: link("B") });
    expect((await fetch(page.url, { headers })).status).toBe(200);
  });

  test("allows its own style and script by their hashes, and nothing else", async () => {
    const { page } = await publish();
    const answer = await fetch(page.url);
    const html = await answer.text();
    const hashOf = (tag: string) =>
      hash("sha256", new RegExp(`<${tag}>(.*)</${tag}>`, "s").exec(html)![1]!, "base64");
    expect(answer.headers.get("content-security-policy")!.split("; ")).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        `style-src 'sha256-${hashOf("style")}'`,
        `script-src 'sha256-${hashOf("script")}'`,
        "form-action 'self'",
      ]),
    );
    expect(answer.headers.has("set-cookie")).toBe(false);
  });

  test("names only the parts of the font that its text uses, each cached for ever", async () => {
    const { api, page, params } = await publish();
    const fontsUsed = async () => [
      ...new Set((await htmlAt(page.url)).match(/\/fonts\/[\w-]+\.woff2/g)),
    ];
    expect(await fontsUsed()).toHaveLength(1);
    await api.changePage({ params, body: { bio: "Глина from ₹199" } });
    const fonts = await fontsUsed();
    expect(fonts).toHaveLength(3);
    for (const font of fonts) {
      const { headers } = await visit(font, { method: "HEAD" });
      expect(headers.get("content-type")).toBe("font/woff2");
      expect(headers.get("cache-control")).toContain("immutable");
    }
  });
});

describe("a cached page is never stale", () => {
  test("on another server, while a crowd is reading it", async () => {
    const twin = await server.twin();
    const { api, page, params } = await publish();
    const read = () => htmlAt(`${twin.url}/${page.slug}`);
    const edited = new AbortController();
    const crowd = Array.from({ length: 4 }, async () => {
      while (!edited.signal.aborted) await read();
    });
    try {
      for (let edit = 0; edit < 20; edit++) {
        await api.changePage({ params, body: { title: `Edit ${edit}` } });
        expect(await read()).toContain(`<title>Edit ${edit}</title>`);
      }
    } finally {
      edited.abort();
      await Promise.all(crowd);
    }
  });

  test("after a block is hidden or moved", async () => {
    const { api, page, params } = await publish(["A", "B", "C"]);
    const [a, b, c] = page.blocks.map(({ id }) => id) as [string, string, string];
    expect(linksIn(await htmlAt(page.url))).toEqual(["A", "B", "C"]);
    await api.changeBlock({ params: { ...params, blockId: b }, body: { hidden: true } });
    await api.moveBlocks({ params, body: { order: [c, a, b] } });
    expect(linksIn(await htmlAt(page.url))).toEqual(["C", "A"]);
  });

  test("when a schedule starts and ends", async () => {
    const inHours = (hours: number) =>
      new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
    const { page } = await publish([
      "A",
      { ...link("Sale"), showFrom: inHours(1), showUntil: inHours(2) },
    ]);
    expect(linksIn(await htmlAt(page.url))).toEqual(["A"]);
    server.clock.advance(HOUR_MS);
    expect(linksIn(await htmlAt(page.url))).toEqual(["A", "Sale"]);
    server.clock.advance(HOUR_MS);
    expect(linksIn(await htmlAt(page.url))).toEqual(["A"]);
  });

  test("when the owner's plan ends", async () => {
    const { api, page, params } = await publish();
    const planExpiresAt = new Date(server.clock.now().getTime() + HOUR_MS);
    await setPlan(server, page.ownerId, "premium", planExpiresAt);
    await api.changePage({
      params,
      body: { font: "lora", background: { kind: "animated", value: "aurora" } },
    });
    expect(await htmlAt(page.url)).toMatch(/fonts\/lora-.*class="backdrop"/s);
    server.clock.set(planExpiresAt);
    const html = await htmlAt(page.url);
    expect(html).toContain("fonts/inter-");
    expect(html).not.toMatch(/fonts\/lora-|class="backdrop"/);
  });

  test("when a new page takes a deleted one's slug", async () => {
    const { api, page, params } = await publish(["Old"]);
    await htmlAt(page.url);
    await api.deletePage({ params });
    await makePage(api, { slug: page.slug, blocks: ["New"], published: true });
    expect(linksIn(await htmlAt(page.url))).toEqual(["New"]);
  });
});
