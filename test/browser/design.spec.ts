import { WIDE } from "../support/browser-app";
import { plainPicture } from "../support/pictures";
import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { chooseFile, expectPictureInPreview, previewFont, previewIn } from "./support/preview";

test("a theme, font, layout and colour show at once, reach visitors and can be undone", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["A", "B"], published: true });
  const saved = () => owner.api.getPage({ params: { id } });
  async function choose(section: string, name: string) {
    await page.getByRole("tab", { name: section }).click();
    await page.getByRole("radio", { name }).click();
    await expect(page.getByRole("radio", { name })).toBeChecked();
    await expectAccessible(page);
  }
  await open(`/pages/${id}/design`);

  await choose("Theme", "Clay");
  await expect.poll(() => previewFont(page), "a theme brings its font").toMatch(/fraunces/i);
  await choose("Font", "Nunito");
  await choose("Theme", "Poster");
  await choose("Layout", "Grid");
  await expect(previewIn(page).locator(".tile")).toHaveCount(2);
  await choose("Background", "Ink");
  await page.getByLabel("Any colour").fill("102030");
  await expect(previewIn(page).locator("html")).toHaveCSS("background-color", "rgb(16, 32, 48)");
  await expect(page.getByTitle("Page preview")).toBeInViewport({ ratio: 0.95 });

  const design = { theme: "poster", font: "nunito", layout: "grid" };
  await expect.poll(saved).toMatchObject({ ...design, background: { value: "#102030" } });
  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(visitor.locator("html")).toHaveCSS("background-color", "rgb(16, 32, 48)");

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("radio", { name: "Ink" })).toBeChecked();
  await expect.poll(saved).toMatchObject({ ...design, background: { value: "#141414" } });
});

test("a picture can be the background, and a theme's own can be brought back", async ({
  page,
  owner,
  open,
  server,
}) => {
  const { id } = await makePage(owner.api, { blocks: ["A"] });
  const saved = async () => (await owner.api.getPage({ params: { id } })).background;
  await open(`/pages/${id}/design`);
  await page.getByRole("tab", { name: "Background" }).click();
  await page.getByRole("radio", { name: "Picture" }).click();
  await chooseFile(page, "Choose background", await plainPicture(600, 900).jpeg().toBuffer());
  await expectPictureInPreview(page, ".backdrop img");
  await expect.poll(saved).toMatchObject({ kind: "image" });
  expect((await fetch(server.url + (await saved()).value)).status).toBe(200);

  await page.getByRole("tab", { name: "Theme" }).click();
  await page.getByRole("button", { name: "Remove it" }).click();
  await expect.poll(saved).toEqual({ kind: "color", value: "" });
});

test("an editor who tries a locked font is told whom to ask", async ({
  owner,
  open,
  server,
  newDevice,
}) => {
  const { id } = await makePage(owner.api);
  const account = await server.signUp({ plan: "premium" });
  await owner.api.inviteMember({ params: { id }, body: { email: account.email, role: "editor" } });
  const editor = await newDevice({ account, ...WIDE });
  await open(`/pages/${id}/design`, editor);
  await editor.getByRole("radio", { name: "Lora, needs Pro" }).click();
  await expect(editor.getByText(`Ask ${owner.email}`)).toBeVisible();
  await expect(editor.getByRole("button", { name: "See plans" })).toBeHidden();
});

test.describe("on a wide screen", () => {
  test.use(WIDE);

  test("locked options name their plan and show in the preview, but are never saved", async ({
    page,
    owner,
    open,
  }) => {
    const { id } = await makePage(owner.api, { blocks: ["A"] });
    const backdrop = previewIn(page).locator(".backdrop");
    await open(`/pages/${id}/design`);
    await page.getByRole("radio", { name: "Lora, needs Pro" }).click();
    await expect.poll(() => previewFont(page)).toMatch(/lora/i);
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.getByRole("radio", { name: "Moving" }).click();
    await page.getByRole("radio", { name: "Aurora, needs Premium" }).click();
    await expect(backdrop).toBeVisible();
    await expect(page.getByText("Lora and Aurora need Premium")).toBeVisible();
    await expectAccessible(page);

    await page.getByRole("radio", { name: "Moss" }).click();
    await expect
      .poll(() => owner.api.getPage({ params: { id } }))
      .toMatchObject({ theme: "moss", font: "inter", background: { kind: "color" } });

    await page.getByRole("tab", { name: "Editor" }).click();
    await expect(backdrop).toBeHidden();
    await expect.poll(() => previewFont(page)).toMatch(/inter/i);

    await page.getByRole("tab", { name: "Design" }).click();
    await page.getByRole("button", { name: "See plans" }).click();
    await expect(page).toHaveURL(/\/plan\?reason=Lora/);
  });

  test("Skia is fetched only for the moving swatches, which hold still under reduced motion", async ({
    page,
    owner,
    open,
  }) => {
    const engines: string[] = [];
    page.on("request", (request) => /\.wasm/.test(request.url()) && engines.push(request.url()));
    await open(`/pages/${(await makePage(owner.api, { blocks: ["A"] })).id}/design`);
    await expect.poll(() => previewFont(page)).toMatch(/inter/i);
    expect(engines).toEqual([]);

    await page.getByRole("radio", { name: "Moving" }).click();
    const swatch = page.getByRole("radio", { name: "Bubbles" }).locator("canvas");
    const looks = new Set<string>();
    await expect
      .poll(async () => looks.add((await swatch.screenshot()).toString("base64")).size, {
        timeout: 90_000,
      })
      .toBeGreaterThan(2);
    expect(engines).toHaveLength(1);

    await page.emulateMedia({ reducedMotion: "reduce" });
    await expect(swatch).toBeHidden();
  });
});
