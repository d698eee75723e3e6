import { routes } from "@fingerpost/contract/table";
import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { slugSchema } from "@fingerpost/rules/slugs";
import { DAY_MS } from "@fingerpost/rules/time";
import { describe, expect, it } from "vitest";

import { link, makePage, uniqueName } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const SLUG_IN_USE = { status: 409, message: "Slug in use" };

describe("a new page", () => {
  it("is a draft with no step done and no visit", async () => {
    const { api } = await server.signUp();
    await api.createPage({ body: { title: " Studio ", slug: " Studio-One " } });
    const { pages } = await api.listPages();
    expect(pages).toMatchObject([
      { title: "Studio", slug: "studio-one", status: "draft", role: "owner", viewsToday: 0 },
    ]);
    expect(Object.values(pages[0].checklist)).toEqual([false, false, false, false, false]);
  });

  it("goes to one of several accounts that race for a slug", async () => {
    const accounts = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const results = await Promise.allSettled(
      accounts.map(({ api }) => makePage(api, { slug: "wanted" })),
    );
    const refusals = results.flatMap((result) => result.reason ?? []);
    expect(refusals).toMatchObject([SLUG_IN_USE, SLUG_IN_USE, SLUG_IN_USE]);
  });

  it("is made once when ten requests race on Free", async () => {
    const { api } = await server.signUp();
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => makePage(api)));
    const refusals = results.flatMap((result) => result.reason?.message ?? []);
    expect(refusals).toEqual(Array(9).fill("The Free plan allows 1 page."));
    expect((await api.listPages()).pages).toHaveLength(1);
  });
});

describe("a slug", () => {
  it("can't be any top-level route", () => {
    const served = server.app
      .printRoutes({ commonPrefix: false })
      .matchAll(/^[├└]── \/([\w-]{3,})[/ ]/gm);
    const words = [
      ...Array.from(served, ([, word]) => word),
      ...Object.values(routes).map(({ path }) => path.split("/")[1]),
    ];
    expect(words).toContain("health");
    expect(words.filter((word) => slugSchema.safeParse(word).success)).toEqual([]);
  });

  it.each([
    ["deletion", (api, id) => api.deletePage({ params: { id } })],
    [
      "renaming",
      (api, id) => api.changePage({ params: { id }, body: { slug: `new-${uniqueName()}` } }),
    ],
  ])("given up by %s is held for 30 days, for its former owner alone", async (_how, giveUp) => {
    const owner = await server.signUp({ plan: "starter" });
    const { id, slug } = await makePage(owner.api);
    await giveUp(owner.api, id);
    await giveUp(owner.api, (await makePage(owner.api, { slug })).id);

    server.clock.advance(29.9 * DAY_MS);
    const other = await server.signUp();
    await expect(makePage(other.api, { slug })).rejects.toMatchObject(SLUG_IN_USE);
    server.clock.advance(0.2 * DAY_MS);
    expect(await makePage(other.api, { slug })).toMatchObject({ slug });
  });

  it("can't be changed to another page's, and the rest of that change is not saved", async () => {
    const { api } = await server.signUp({ plan: "starter" });
    const [{ id }, { slug }] = [await makePage(api), await makePage(api)];
    await expect(
      api.changePage({ params: { id }, body: { slug, title: "Other" } }),
    ).rejects.toMatchObject(SLUG_IN_USE);
    expect(await api.getPage({ params: { id } })).toMatchObject({ title: "Studio" });
  });
});

describe("publishing", () => {
  it.each([
    ["no block", []],
    ["only a hidden block", [{ ...link("A"), hidden: true }]],
    ["only a block that shows later", [{ ...link("A"), showFrom: "2999-01-01T00:00:00Z" }]],
  ])("is refused with %s", async (_what, blocks) => {
    const { api } = await server.signUp();
    await expect(makePage(api, { blocks, published: true })).rejects.toMatchObject({
      status: 400,
      message: "Add a visible block first",
    });
  });

  it("ticks its step for good", async () => {
    const { api } = await server.signUp();
    const { id } = await makePage(api, { blocks: ["A"], published: true });
    expect(await api.unpublishPage({ params: { id } })).toMatchObject({
      status: "unpublished",
      checklist: { block: true, published: true, shared: false },
    });
  });

  it("lets an owner who is over the limit swap which page is live", async () => {
    const { api, user } = await server.signUp({ plan: "starter" });
    const live = await makePage(api, { blocks: ["A"], published: true });
    const params = { id: (await makePage(api, { blocks: ["B"] })).id };
    await setPlan(server, user.id, "free");

    await expect(api.publishPage({ params })).rejects.toMatchObject({
      status: 402,
      code: "plan_limit",
    });
    await api.unpublishPage({ params: { id: live.id } });
    expect(await api.publishPage({ params })).toMatchObject({ status: "published" });
  });

  it("takes a request that calls its empty body JSON", async () => {
    const { api, token } = await server.signUp();
    const { id } = await makePage(api, { blocks: ["A"] });
    const answer = await fetch(`${server.url}/pages/${id}/publish`, {
      method: "POST",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    });
    expect(await answer.json()).toMatchObject({ status: "published" });
  });
});

it("describes every route in the OpenAPI document", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(paths["/pages"].post.requestBody.content["application/json"].schema.required).toEqual([
    "title",
    "slug",
  ]);
});
