import { link, makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import {
  addBlock,
  button,
  dragRow,
  editBlock,
  expectRows,
  expectSaved,
  fromRowMenu,
  openBlock,
  rowOf,
  saveForm,
} from "./support/editor";
import { numbered, test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";

const OFFLINE = "Offline – changes will sync";
const BLOCK_CHANGES = "**/blocks/*";

test("an edit made offline syncs on reconnecting, and the banner clears", async ({
  page,
  context,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(["A"]);
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(button(page, "Publish")).toBeDisabled();
  await editBlock(page, "A", { Title: "Edited on a train" });
  await expectRows(page, ["Edited on a train"]);
  await expect(page.getByText("Draft · 1 change waiting")).toBeVisible();
  expect(await storedTitles()).toEqual(["A"]);

  await context.setOffline(false);
  await expect(page.getByText(OFFLINE)).toBeHidden();
  await expectSaved(page);
  expect(await storedTitles()).toEqual(["Edited on a train"]);
});

test("queued edits survive a restart and replay in order", async ({ page, server, openEditor }) => {
  const { storedTitles } = await openEditor(["A", "B"]);
  await page.route(`${server.url}/pages/**`, (route) => route.abort("internetdisconnected"));
  await addBlock(page, "Heading", { Title: "New" });
  await editBlock(page, "New", { Title: "Newer" });
  await dragRow(page, "Newer", "A");
  await fromRowMenu(page, "B", "Delete");

  await page.reload();
  await expectRows(page, ["Newer", "A"]);
  await expect(page.getByText("4 changes waiting")).toBeVisible();
  await page.unrouteAll();
  await expectSaved(page);
  expect(await storedTitles()).toEqual(["Newer", "A"]);
});

test("a slow call shows a spinner, and a retry after 15 seconds", async ({ page, openEditor }) => {
  await page.clock.install();
  const { storedTitles } = await openEditor(["A"]);
  let calls = 0;
  await page.route(BLOCK_CHANGES, (route) => (calls++ === 0 ? undefined : route.continue()));
  await editBlock(page, "A", { Title: "Slow" });
  await expect(page.getByText("Draft · saving…")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Saving" })).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(page.getByText("Saving is taking longer than usual.")).toBeVisible();
  await button(page, "Retry").click();
  await expectSaved(page);
  expect(await storedTitles()).toEqual(["Slow"]);
});

test.describe("while the server fails", () => {
  const failure = { status: 503, headers: { "access-control-allow-origin": "*" } };
  test.beforeEach(({ browserConsole }) => void browserConsole.allow(/503/));

  test("the edit stays on screen and is sent again unasked", async ({ page, openEditor }) => {
    const { storedTitles } = await openEditor(["A"]);
    await page.route(BLOCK_CHANGES, (route) => route.fulfill(failure));
    await editBlock(page, "A", { Title: "Kept" });
    await expect(page.getByText("1 change waiting")).toBeVisible();
    await expectRows(page, ["Kept"]);
    await page.unrouteAll();
    await expectSaved(page);
    expect(await storedTitles()).toEqual(["Kept"]);
  });

  test("an edit can be set aside to let the rest through", async ({ page, openEditor }) => {
    const { storedTitles } = await openEditor(["A", "B"]);
    await page.route(BLOCK_CHANGES, (route) => route.fulfill(failure));
    await editBlock(page, "A", { Title: "Stuck" });
    await fromRowMenu(page, "B", "Move to top");
    await button(page, "Set aside").click();
    await expect.poll(storedTitles).toEqual(["B", "A"]);
    await expect(page.getByText("1 change not saved")).toBeVisible();
    await button(page, "Discard").click();
    await expectSaved(page);
    await expectRows(page, ["B", "A"]);
  });
});

test("a refused edit shows its reason, blocks nothing and can be retried", async ({
  page,
  context,
  owner,
  openEditor,
}) => {
  const { params, storedTitles } = await openEditor(numbered(19));
  await context.setOffline(true);
  await fromRowMenu(page, "Row 2", "Duplicate");
  await editBlock(page, "Row 1", { Title: "Renamed" });
  await owner.api.addBlock({ params, body: link("Twentieth") });
  await context.setOffline(false);

  await expect(page.getByText("Not saved: Add “Row 2”")).toBeVisible();
  await expect(page.getByText("The Free plan allows 20 blocks on a page.")).toBeVisible();
  await expect.poll(storedTitles).toContain("Renamed");
  await expectAccessible(page);

  await fromRowMenu(page, "Renamed", "Delete");
  await expect.poll(storedTitles).toHaveLength(19);
  await button(page, "Retry").click();
  await expectSaved(page);
  expect((await storedTitles()).slice(0, 3)).toEqual(["Row 2", "Row 2", "Row 3"]);
});

test("two tabs that edit offline keep each other's changes", async ({
  page,
  context,
  open,
  openEditor,
}) => {
  const { id, storedTitles } = await openEditor(["A", "B", "C"]);
  const tab = await context.newPage();
  await open(`/pages/${id}`, tab);
  await expectRows(tab, ["A", "B", "C"]);
  await context.setOffline(true);
  await editBlock(page, "A", { Title: "Shop" });
  await fromRowMenu(tab, "C", "Move to top");
  await context.setOffline(false);

  await expect.poll(storedTitles).toEqual(["C", "Shop", "B"]);
  await expectRows(page, ["C", "Shop", "B"]);
  await expectRows(tab, ["C", "Shop", "B"]);
});

test("a form left open keeps a colleague's change to another field, and outlives a deletion", async ({
  page,
  owner,
  openEditor,
}) => {
  const { id, blocks, stored } = await openEditor(["A"]);
  const params = { id, blockId: blocks[0]!.id };
  await openBlock(page, "A");
  await owner.api.changeBlock({ params, body: { config: { url: "https://example.com/theirs" } } });
  await expect(page.getByText("example.com/theirs")).toBeAttached();
  await owner.api.changeBlock({ params, body: { deleted: true } });
  await expect(page.getByText("Saving brings it back.")).toBeVisible();

  await saveForm(page, { Title: "Mine" });
  await expectSaved(page);
  expect((await stored()).blocks).toMatchObject([
    { config: { title: "Mine", url: "https://example.com/theirs" } },
  ]);
});

test("two people's offline edits merge field by field and move by move", async ({
  page,
  owner,
  server,
  open,
  openEditor,
  newDevice,
}) => {
  const { id, params } = await openEditor(["A", "B", "C"]);
  const member = await server.signUp();
  await owner.api.inviteMember({ params, body: { email: member.user.email, role: "editor" } });
  const theirs = await newDevice({ account: member });
  await open(`/pages/${id}`, theirs);
  await expectRows(theirs, ["A", "B", "C"]);
  await expect(button(theirs, "Publish")).toBeHidden();
  await theirs.context().setOffline(true);

  await fromRowMenu(page, "B", "Delete");
  await addBlock(page, "Heading", { Title: "D" });
  await editBlock(page, "A", { Title: "Shop" });
  await dragRow(theirs, "C", "A");
  await editBlock(theirs, "A", { URL: "example.com/theirs" });
  await theirs.context().setOffline(false);

  for (const device of [page, theirs]) {
    await expectRows(device, ["C", "Shop", "D"]);
    await expect(rowOf(device, "Shop")).toContainText("example.com/theirs");
  }
});

test("a member who meets the owner's limit is told whom to ask", async ({
  page,
  owner: member,
  server,
  open,
}) => {
  const host = await server.signUp();
  const { id } = await makePage(host.api, { blocks: numbered(20) });
  await host.api.inviteMember({
    params: { id },
    body: { email: member.user.email, role: "editor" },
  });
  await open(`/pages/${id}`);
  await button(page, "Add block").click();
  await expect(page.getByText(`Ask ${host.user.email} to upgrade.`)).toBeVisible();
  await expect(page).not.toHaveURL(/\/plan/);
});
