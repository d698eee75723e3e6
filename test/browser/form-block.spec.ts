import { FIELDS, form } from "../support/forms";
import { expectAccessible } from "./support/accessibility";
import {
  addBlock,
  button,
  choose,
  dragRow,
  expectSaved,
  openBlock,
  saveForm,
} from "./support/editor";
import { test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";
import { openForm, sendForm } from "./support/forms";

test("a form dragged to the top is first in the preview and on the public page", async ({
  page,
  open,
  owner,
  openEditor,
  newDevice,
}) => {
  const { id, url, params } = await openEditor([]);
  await addBlock(page, "Link", { URL: "example.com/shop", Title: "Shop" });
  await addBlock(page, "Text", { Text: "Open on Sundays" });
  await addBlock(page, ["Form", "Your own questions"], { Title: "Classes" });
  await dragRow(page, "Classes", "Shop");
  await expectSaved(page);
  const inOrder = [/^Classes/, "Shop", "Open on Sundays"];

  await open(`/pages/${id}/preview`);
  await expect(page.getByTitle("Page preview").contentFrame().locator(".block")).toHaveText(
    inOrder,
  );

  await owner.api.publishPage({ params });
  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(visitor.locator(".block")).toHaveText(inOrder);
});

test("the ready e-mail sign-up works without any typing", async ({
  page,
  owner,
  openEditor,
  newDevice,
}) => {
  const { url, params } = await openEditor(["Shop"], { published: true });
  await addBlock(page, ["Form", "E-mail sign-up"]);
  await expectSaved(page);

  const visitor = await newDevice();
  await openForm(visitor, url, "Join my mailing list");
  await sendForm(visitor, { "E-mail": "ada@example.com" });
  await expect(visitor.getByText("You're on the list")).toBeVisible();
  const { contacts } = await owner.api.listContacts({ params });
  expect(contacts).toMatchObject([{ values: { email: "ada@example.com" } }]);
});

test("fields are added, renamed, moved and removed, and keep their keys", async ({
  page,
  openEditor,
}) => {
  const { stored } = await openEditor([form("Classes", [FIELDS.name, FIELDS.phone])]);
  const field = (place: number) => page.getByRole("group", { name: `Field ${place}` });
  await openBlock(page, "Classes");

  await field(1).getByLabel("Label").fill("Who is coming?");
  await button(page, "Remove field 2").click();
  await button(page, "Add field").click();
  await choose(page, "Choice");
  await field(2).getByLabel("Label").fill("Which day?");
  await field(2).getByRole("switch", { name: "Required" }).click();
  await button(page, "Save").click();
  await expect(field(2)).toContainText("Add at least one option");
  await expectAccessible(page);

  await field(2).getByLabel("Options").fill("Saturday\n\n Sunday \nSaturday");
  await button(page, "Move field 2 up").click();
  await saveForm(page);
  await expectSaved(page);

  expect((await stored()).blocks[0]!.config).toMatchObject({
    fields: [
      { key: "which_day", kind: "choice", required: true, options: ["Saturday", "Sunday"] },
      { key: "name", label: "Who is coming?", required: false },
    ],
  });
});
