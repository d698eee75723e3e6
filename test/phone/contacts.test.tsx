import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";

import { createStore } from "../store/core/store";
import { launchApp, setOnline } from "./support/app";

const mockFiles = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (text: string) => mockFiles.set(uri, text) };
  },
}));

const press = async (name: string | RegExp, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

async function launchAt(path: string) {
  const store = createStore();
  const owner = store.signUp({ plan: "pro" });
  const { api } = owner;
  const { id } = await api.createPage({ body: { title: "Studio", slug: "studio" } });
  const params = { id };
  for (const [title, email] of [
    ["Classes", "ada@example.com"],
    ["News", "bo@example.com"],
  ]) {
    const fields = [{ key: "email", label: "Your address", kind: "email" as const }];
    const block = await api.addBlock({ params, body: { type: "form", config: { title, fields } } });
    await api.submitForm({ body: { pageId: id, blockId: block.id, values: { email } } });
  }
  await launchApp(store, { account: owner, at: `/pages/${id}${path}` });
  return { store, api, params };
}

test("the filtered contacts go to the share sheet as a file, but not offline", async () => {
  const { store } = await launchAt("/contacts");
  await press("Classes", "radio");
  await screen.findByText("ada@example.com");
  expect(screen.queryByText("bo@example.com")).toBeNull();

  await press("Export CSV");
  const uri = "file:///cache/studio-contacts.csv";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: "text/csv" })),
  );
  expect(mockFiles.get(uri)).toMatch(
    /^\uFEFF"createdAt","block title","email"\r\n"[^"]+","Classes","ada@example.com"\r\n$/,
  );

  await setOnline(store, false);
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

test("a contact opens with its questions, and is deleted after asking", async () => {
  const { api, params } = await launchAt("/contacts");
  await press(/bo@example.com/);
  await screen.findByText("Your address");
  await press("Delete contact");
  await press("Delete");

  await waitFor(() => expect(screen.queryAllByText("bo@example.com")).toHaveLength(0));
  expect((await api.listContacts({ params })).contacts).toMatchObject([{ blockTitle: "Classes" }]);
});

test("a webhook is set up, tested and turned off", async () => {
  const { store, api, params } = await launchAt("/webhook");
  store.handlers.testWebhook = () => ({ delivered: false, message: "The receiver answered 404." });
  await press("Add an address");
  await userEvent.paste(await screen.findByLabelText("Address"), " example.com/hook ");
  await press("Save");
  await press("Send a test");
  await screen.findByText("The receiver answered 404.");

  fireEvent(screen.getByLabelText("Send new responses"), "valueChange", false);
  await press("Copy secret");
  const { webhook } = await api.getWebhook({ params });
  expect(webhook).toMatchObject({ url: "https://example.com/hook", active: false });
  expect(setStringAsync).toHaveBeenCalledWith(webhook!.secret);
});

test("a field is added to the ready sign-up, and gets a readable key", async () => {
  const { api, params } = await launchAt("?block=form");
  await press(/E-mail sign-up/);
  await press("Add field");
  await press(/^Phone/);
  await press("Move field 2 up");
  await press("Save");

  await waitFor(async () =>
    expect((await api.getPage({ params })).blocks.map(({ config }) => config)).toContainEqual(
      expect.objectContaining({
        title: "Join my mailing list",
        fields: ["phone", "email"].map((key) => expect.objectContaining({ key, kind: key })),
      }),
    ),
  );
});
