import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { currentPath, launchApp } from "./support/app";

async function openStats(visits) {
  const store = createStore();
  const owner = store.signUp();
  const { id: pageId } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  const params = { id: pageId };
  const { id: blockId } = await owner.api.addBlock({
    params,
    body: { type: "link", config: { title: "Shop", url: "example.com" } },
  });
  await owner.api.publishPage({ params });
  for (const kind of visits) await owner.api.countEvent({ body: { pageId, kind, blockId } });
  await launchApp(store, { account: owner, at: `/pages/${pageId}/stats` });
  return { pageId, blockId };
}

it("offers the page's link while there are no visits", async () => {
  await openStats([]);
  expect(await screen.findByText("No visits yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Copy link" })).toBeOnTheScreen();
});

it("shows a link's rate, and leads to its own screen", async () => {
  const { pageId, blockId } = await openStats(["view", "tap"]);
  const row = await screen.findByRole("button", { name: /Shop/ });
  expect(row).toHaveTextContent("Shop1100.0%");

  await userEvent.press(row);
  expect(await screen.findByText("Seen by")).toBeOnTheScreen();
  expect(currentPath()).toContain(`/pages/${pageId}/blocks/${blockId}`);
});

it("lets a screen reader step through the chart's days", async () => {
  await openStats(["view", "view", "tap"]);
  const day = await screen.findByRole("adjustable", { name: "Day" });
  expect(day).toHaveAccessibilityValue({ text: "Today: 2 views, 1 tap" });
  fireEvent(day, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(day).toHaveAccessibilityValue({ text: /: 0 views, 0 taps$/ });
});
