import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { currentPath, launchApp, setOnline } from "./support/app";

const button = (name: string | RegExp) => screen.findByRole("button", { name });
const press = async (name: string | RegExp) => userEvent.press(await button(name));

/** Presses the button of the question that is open, which follows the row of the same name. */
async function agreeTo(name: string) {
  await button("Cancel");
  await userEvent.press(screen.getAllByRole("button", { name }).at(-1)!);
}

async function withStudio() {
  const store = createStore();
  const owner = store.signUp();
  const { id } = await owner.api.createPage({ body: { title: "Studio", slug: "studio-one" } });
  return { store, owner, id };
}

describe("Pages", () => {
  test("a first page appears as a draft with no steps done", async () => {
    const store = createStore();
    await launchApp(store, { account: store.signUp() });
    await screen.findByText("Create your first page");
    await press("New page");
    await userEvent.type(await screen.findByLabelText("Title"), "Studio");
    await userEvent.type(screen.getByLabelText("Slug"), "-one");
    await press("Create page");

    expect(await button(/Studio/)).toHaveTextContent(/\/studio-one.*Draft.*0 of 5 steps done/);
  });

  test("a taken slug is refused and nothing is saved", async () => {
    const { store } = await withStudio();
    await launchApp(store, { account: store.signUp() });
    await press("New page");
    await userEvent.paste(await screen.findByLabelText("Title"), "Studio One");
    await press("Create page");

    expect(await screen.findByText("Slug in use")).toBeOnTheScreen();
    expect(store.pages.size).toBe(1);
  });

  test("New page opens Plan at the plan's limit", async () => {
    const { store, owner } = await withStudio();
    await launchApp(store, { account: owner });
    await press("New page");
    await waitFor(() => expect(currentPath()).toBe("/plan"));
  });

  test("a page shared with the account uses none of its allowance", async () => {
    const { store, id } = await withStudio();
    const editor = store.signUp();
    store.pages.get(id)!.members.set(editor.user.id, "editor");
    await launchApp(store, { account: editor });
    await press("New page");
    expect(await button("Create page")).toBeEnabled();
  });

  test("a page deleted elsewhere says so while it is open", async () => {
    const { store, owner, id } = await withStudio();
    await launchApp(store, { account: owner, at: `/pages/${id}/settings` });
    await button("Delete page");
    await owner.api.deletePage({ params: { id } });
    expect(await screen.findByText("This page isn't available")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("the owner changes the time zone, and deletes the page", async () => {
    const { store, owner, id } = await withStudio();
    await launchApp(store, { account: owner, at: `/pages/${id}/settings` });
    await press(/Time zone/);
    await userEvent.paste(await screen.findByLabelText("Search"), "kolkata");
    await userEvent.press(screen.getByRole("radio", { name: "Asia/Kolkata" }));
    await waitFor(() => expect(store.pages.get(id)!.page.timeZone).toBe("Asia/Kolkata"));

    await press("Delete page");
    await agreeTo("Delete page");
    expect(await screen.findByText("Create your first page")).toBeOnTheScreen();
    expect(store.pages.size).toBe(0);
  });

  test("an editor sees none of the owner's rows, and can leave", async () => {
    const { store, id } = await withStudio();
    const editor = store.signUp();
    store.pages.get(id)!.members.set(editor.user.id, "editor");
    await launchApp(store, { account: editor, at: `/pages/${id}/settings` });
    await button("Leave page");
    const ownersRows = /Link|Share|Time zone|Sales|Team|Webhook|Delete/;
    expect(screen.queryAllByRole("button", { name: ownersRows })).toEqual([]);

    await press("Leave page");
    await agreeTo("Leave page");
    expect(await screen.findByText("Create your first page")).toBeOnTheScreen();
    expect((await editor.api.listPages()).pages).toEqual([]);
  });

  test("offline, what needs the server is disabled with the reason", async () => {
    const { store, owner, id } = await withStudio();
    await launchApp(store, { account: owner, at: `/pages/${id}/settings` });
    expect(await button("Delete page")).toBeEnabled();
    await setOnline(store, false);

    expect(await button("Delete page")).toBeDisabled();
    expect(await button(/^Link/)).toBeDisabled();
    expect(screen.getByText("Connect to change these settings.")).toBeOnTheScreen();
  });
});
