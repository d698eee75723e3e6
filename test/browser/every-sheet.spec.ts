import { MINUTE_MS } from "@fingerpost/rules/time";
import type { Page } from "@playwright/test";

import { expectFinished } from "./support/finish";
import { expect, test } from "./support/fixtures";
import { signInWordy } from "./support/wordy-account";

/** A screen, with `~` for the page's own address, and the buttons to press there in turn. */
type Way = [screen: string, ...buttons: (string | RegExp)[]];

const adding = (kind: string, ...more: (string | RegExp)[]): Way => [
  "~",
  "Add block",
  new RegExp(`^${kind} `),
  ...more,
];

const SHEETS: Record<string, Record<string, Way>> = {
  "the Editor": {
    picker: ["~", "Add block"],
    "row menu": ["~", /^More for W+ link 1/],
    move: ["~", /^Reorder W+ link 1/, "Move"],
    "list menu": ["~", "More actions"],
    profile: ["~", /Edit profile/],
    link: ["~", /^W+ link 1,/],
    product: ["~", /^W+ book,/],
    booking: ["~", /^W+ class,/],
    form: ["~", /^W+ list,/],
    "add a field": ["~", /^W+ list,/, "Add field"],
    currency: ["~", /^W+ book,/, /^Currency/],
  },
  "a new block": {
    link: adding("Link", "Save"),
    heading: adding("Heading", "AI Assist"),
    text: adding("Text", "Save"),
    photo: adding("Photo", "Save"),
    socials: adding("Socials", "Add Instagram", "Save"),
    "form presets": adding("Form"),
    "paid link": adding("Paid link", "Save"),
    tip: adding("Tip"),
    booking: adding("Booking", "Save"),
    "pasted list": adding("Paste a list", "Add links"),
    discard: adding("Socials", "Add Instagram", "Close"),
  },
  "a page": {
    "as of": ["~/preview", "As of now"],
    export: ["~/stats", "Export CSV"],
    contact: ["~/contacts", /^W{100}.*@/],
    order: ["~/sales", /W book/],
    booking: ["~/sales?list=upcoming", /W class/],
    "cancel booking": ["~/sales?list=upcoming", /W class/, "Cancel booking"],
    slug: ["~/settings", /^Link /],
    "time zone": ["~/settings", /^Time zone/],
    delete: ["~/settings", "Delete page"],
    invite: ["~/team", "Invite someone", "Send invitation"],
    member: ["~/team", /^Manage /],
    webhook: ["~/webhook", /^Address/],
  },
  "the account": {
    "new page": ["/", "New page", "Create page"],
    password: ["/account", "Change password", "Save password"],
    delete: ["/account", "Delete account"],
  },
};

async function press(page: Page, buttons: (string | RegExp)[]) {
  for (const name of buttons) await page.getByRole("button", { name, exact: true }).last().click();
  await expect(page.getByRole("dialog").last()).toBeVisible();
}

test.describe.configure({ mode: "parallel" });
test.use({ reducedMotion: "reduce" });
test.slow();

for (const [place, sheets] of Object.entries(SHEETS)) {
  test(`every sheet of ${place} is finished`, async ({ page, context, open, server }) => {
    const { pageId } = await signInWordy(server, context);
    page.on("dialog", (leaving) => leaving.accept());
    for (const [name, [screen, ...buttons]] of Object.entries(sheets)) {
      await open(screen.replace("~", `/pages/${pageId}`));
      await press(page, buttons);
      await expectFinished(page, `sheet of ${place}: ${name}`);
    }
  });
}

test("the sheet that asks for a new sign-in is finished", async ({
  page,
  context,
  open,
  server,
}) => {
  await signInWordy(server, context);
  server.clock.advance(10 * MINUTE_MS);
  await open("/account");
  await press(page, ["Change password"]);
  await expectFinished(page, "sheet of the account: sign in again");
});
