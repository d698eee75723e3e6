import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { currentPath, launchApp } from "./support/app";
import { device } from "./support/device";

jest.mock("expo-file-system", () => ({
  File: class {
    base64 = async () => "Zm9udA==";
  },
}));

const webView = () => screen.getByTestId("web-view");
const frameSays = (message: object) =>
  act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const patches = () =>
  device.webView.postMessage.mock.calls
    .map(([text]) => JSON.parse(text))
    .filter(({ type }) => type === "patch");

async function openAt(screenName: string) {
  const store = createStore();
  const owner = store.signUp();
  const { id } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  const params = { id };
  const config = { title: "Shop", url: "example.com" };
  const block = await owner.api.addBlock({ params, body: { type: "link", config } });
  await launchApp(store, { account: owner, at: `/pages/${id}/${screenName}` });
  await screen.findByTestId("web-view");
  return { id, blockId: block.id, saved: () => owner.api.getPage({ params }) };
}

test("the web view gets the page and its font once ready, and again after the system ends it", async () => {
  const { blockId } = await openAt("preview");
  expect(patches()).toEqual([]);
  await frameSays({ type: "ready" });
  const whole = {
    body: expect.stringContaining("Studio"),
    blocks: { [blockId]: expect.stringContaining("Shop") },
    fonts: [{ base64: "Zm9udA==" }],
  };
  await waitFor(() => expect(patches()).toMatchObject([whole]));

  for (const ending of ["onContentProcessDidTerminate", "onRenderProcessGone"]) {
    const ended = webView();
    await act(async () => ended.props[ending]());
    expect(webView() === ended).toBe(false);
    await frameSays({ type: "ready" });
  }
  expect(patches()).toMatchObject([whole, whole, whole]);
});

test("the web view loads nothing but its own shell", async () => {
  await openAt("preview");
  const { onShouldStartLoadWithRequest: mayLoad, originWhitelist } = webView().props;
  const addresses = ["about:blank", "https://example.com", "tel:123456"];
  expect(addresses.map((url) => mayLoad({ url }))).toEqual([true, false, false]);
  expect(originWhitelist).toEqual(["*"]);
});

test("a tap opens the block's form, whose typing is posted as that block alone", async () => {
  const { id, blockId } = await openAt("preview");
  await frameSays({ type: "tap", target: { kind: "block", id: blockId } });
  const title = await screen.findByDisplayValue("Shop");
  expect(currentPath()).toBe(`/pages/${id}`);

  await frameSays({ type: "ready" });
  await userEvent.type(title, "s");
  expect(patches().at(-1)).toEqual({
    type: "patch",
    blocks: { [blockId]: expect.stringContaining("Shops") },
    fonts: [],
  });
});

test("Design saves a theme, and only previews a font that the plan locks", async () => {
  const { saved } = await openAt("design");
  await frameSays({ type: "ready" });
  await userEvent.press(screen.getByRole("tab", { name: "Font" }));
  await userEvent.press(screen.getByRole("radio", { name: "Lora, needs Pro" }));
  await screen.findByText("Lora needs Pro");
  await waitFor(() => expect(patches().at(-1).fonts[0].file).toMatch(/^lora/));

  await userEvent.press(screen.getByRole("tab", { name: "Theme" }));
  await userEvent.press(screen.getByRole("radio", { name: "Clay" }));
  await waitFor(async () => expect(await saved()).toMatchObject({ theme: "clay", font: "inter" }));
});
