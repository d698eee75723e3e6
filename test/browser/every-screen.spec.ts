import { readdirSync } from "node:fs";
import path from "node:path";

import type { Page, Route } from "@playwright/test";

import { makePage } from "../support/server";
import { expectFinished } from "./support/finish";
import { expect, test } from "./support/fixtures";
import { button } from "./support/sign-in";
import { signInWordy } from "./support/wordy-account";

const ROUTES_FOLDER = path.join(import.meta.dirname, "../../apps/mobile/src/app");

/** Read from the route files, so that a new screen joins by itself. */
function addressesIn(group: string) {
  return readdirSync(path.join(ROUTES_FOLDER, group), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");
}

const SCREENS = addressesIn("(signed-in)");

/** These two are drawn from the session alone. */
const FETCHING_SCREENS = SCREENS.filter((screen) => !["/account", "/plan"].includes(screen));

const addressOf = (screen: string, pageId: string, blockId: string) =>
  screen.replace("[id]", pageId).replace("[blockId]", blockId);

const skeletons = (page: Page) => page.getByRole("progressbar", { name: "Loading" });

async function expectLoaded(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(skeletons(page)).toHaveCount(0);
  await expect(button(page, "Try again")).toBeHidden();
}

test.describe.configure({ mode: "parallel" });
test.use({ reducedMotion: "reduce" });
test.slow();

test("every screen before signing in is finished", async ({ page, open }) => {
  for (const screen of [...addressesIn("(signed-out)"), "/no-such-screen"]) {
    await open(screen);
    await expectLoaded(page);
    await expectFinished(page, `signed out ${screen}`);
  }
});

test("every screen holds very long text", async ({ page, context, open, server }) => {
  const { pageId, linkId } = await signInWordy(server, context);
  for (const screen of SCREENS) {
    await open(addressOf(screen, pageId, linkId));
    await expectLoaded(page);
    await expectFinished(page, `long text ${screen}`);
  }
});

test("every screen is finished with nothing in it", async ({ page, open, owner: { api } }) => {
  const { id, blocks } = await makePage(api, { blocks: ["Shop"] });
  const blockId = blocks[0]!.id;
  await api.changeBlock({ params: { id, blockId }, body: { deleted: true } });
  for (const screen of SCREENS) {
    await open(addressOf(screen, id, blockId));
    await expectLoaded(page);
    await expectFinished(page, `empty ${screen}`);
  }
});

test("every screen of a page that is gone leads back to Pages", async ({ page, open, owner }) => {
  const { id, blocks } = await makePage(owner.api, { blocks: ["Shop"] });
  await owner.api.deletePage({ params: { id } });
  for (const screen of SCREENS.filter((one) => one.includes("[id]"))) {
    await open(addressOf(screen, id, blocks[0]!.id));
    await expect(button(page, "Go to your pages")).toBeVisible();
  }
  await expectFinished(page, "empty gone page");
  await button(page, "Go to your pages").click();
  await expect(page.getByText("Create your first page")).toBeVisible();
  await expectFinished(page, "empty no pages");
});

const TROUBLES = {
  loading: {
    answer: () => {},
    expectShown: (page: Page) => expect(skeletons(page).first()).toBeVisible(),
  },
  failing: {
    answer: (route: Route) => route.abort(),
    async expectShown(page: Page) {
      await expect(button(page, "Try again")).toBeVisible();
      await expect(skeletons(page)).toHaveCount(0);
    },
  },
  offline: {
    answer: () => {},
    async expectShown(page: Page) {
      await page.getByRole("heading").first().waitFor();
      await page.context().setOffline(true);
      await expect(page.getByText("You're offline")).toBeVisible();
      await expect(skeletons(page)).toHaveCount(0);
    },
  },
};

for (const [trouble, { answer, expectShown }] of Object.entries(TROUBLES)) {
  test(`every screen says so while it is ${trouble}`, async ({ page, context, open, owner }) => {
    const { id, blocks } = await makePage(owner.api, { blocks: ["Shop"] });
    await page.route(/:\d+\/(pages|payments|account|billing)\b/, (route) =>
      route.request().resourceType() === "xhr" ? answer(route) : route.fallback(),
    );
    for (const screen of FETCHING_SCREENS) {
      await context.setOffline(false);
      await open(addressOf(screen, id, blocks[0]!.id));
      await expectShown(page);
      await expectFinished(page, `${trouble} ${screen}`);
    }
  });
}
