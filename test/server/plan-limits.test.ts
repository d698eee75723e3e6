import { MOVING_BACKGROUND_IDS } from "@fingerpost/rules/design/backgrounds";
import { FONT_IDS, FONTS } from "@fingerpost/rules/design/fonts";
import { describe, expect, it } from "vitest";

import { link, makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

/** Past every plan's highest limit, so reaching it means "unlimited". */
const MANY = 30;

const PRO_FEATURES = ["webhooks", "fonts"];
const EXPECTED = {
  free: { pages: 1, blocks: 20, forSale: 1, features: [] },
  starter: { pages: 3, blocks: MANY, forSale: 10, features: [] },
  pro: { pages: 10, blocks: MANY, forSale: MANY, features: PRO_FEATURES },
  premium: {
    pages: 25,
    blocks: MANY,
    forSale: MANY,
    features: [...PRO_FEATURES, "motion", "assist", "insights"],
  },
};

const price = { name: "Book", amountMinor: 19_900, currency: "INR" };
const FOR_SALE = [
  { type: "product", config: price },
  { type: "paidLink", config: { ...price, url: "example.com" } },
];

const FEATURES = {
  webhooks: (api, params) =>
    api.saveWebhook({ params, body: { url: "https://hooks.example.com", active: true } }),
  fonts: (api, params) =>
    api.changePage({ params, body: { font: FONT_IDS.find((id) => !FONTS[id].free) } }),
  motion: (api, params) =>
    api.changePage({
      params,
      body: { background: { kind: "animated", value: MOVING_BACKGROUND_IDS[0] } },
    }),
  assist: (api, { id }) => api.suggest({ body: { pageId: id, kind: "bio", prompt: "pots" } }),
  insights: async (api, params) => (await api.getStats({ params })).sources,
};

function isAllowed(call) {
  return call.then(Boolean, (error) => {
    expect(error).toMatchObject({
      status: 402,
      code: "plan_limit",
      message: expect.stringMatching(/ plan/),
    });
    return false;
  });
}

async function countUntilRefused(add) {
  let count = 0;
  while (count < MANY && (await isAllowed(add(count)))) count++;
  return count;
}

describe.each(Object.entries(EXPECTED))("the %s plan", (plan, expected) => {
  async function open() {
    const { api } = await server.signUp({ plan });
    return { api, params: { id: (await makePage(api)).id } };
  }

  it("allows its pages and no more", async () => {
    const { api } = await server.signUp({ plan });
    expect(await countUntilRefused(() => makePage(api))).toBe(expected.pages);
  });

  it("allows its blocks and no more", async () => {
    const { api, params } = await open();
    expect(await countUntilRefused(() => api.addBlock({ params, body: link("A") }))).toBe(
      expected.blocks,
    );
  });

  it("allows its products and paid links and no more, when requests race", async () => {
    const { api, params } = await open();
    const racing = Array.from({ length: MANY }, (_, n) =>
      isAllowed(api.addBlock({ params, body: FOR_SALE[n % 2] })),
    );
    expect((await Promise.all(racing)).filter(Boolean)).toHaveLength(expected.forSale);
  });

  it("has its features and no others", async () => {
    const { api, params } = await open();
    const allowed = [];
    for (const [name, tryIt] of Object.entries(FEATURES)) {
      if (await isAllowed(tryIt(api, params))) allowed.push(name);
    }
    expect(allowed).toEqual(expected.features);
  });
});
