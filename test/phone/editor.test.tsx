import { blockTitle } from "@fingerpost/rules/block-types";
import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Dimensions, Modal } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createStore } from "../store/core/store";
import { launchApp, setOnline } from "./support/app";

const ROW_PITCH_PT = 72;

async function openEditor(titles: string[]) {
  const store = createStore();
  const owner = store.signUp();
  const { id } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  const params = { id };
  for (const title of titles) {
    const config = { title, url: "https://example.com" };
    await owner.api.addBlock({ params, body: { type: "link", config } });
  }
  await launchApp(store, { account: owner, at: `/pages/${id}` });
  await screen.findByText(/^Draft · .*saved/);
  const stored = () => owner.api.getPage({ params });
  const expectStored = (expected: string[]) =>
    waitFor(async () => expect((await stored()).blocks.map(blockTitle)).toEqual(expected));
  return { store, stored, expectStored };
}

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole("button", { name }));

function drag(fromY: number, toY: number, state: State = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("drag"), [
      { state: State.BEGAN, y: fromY },
      { state: State.ACTIVE, y: fromY },
      { y: toY },
      { state, y: toY },
    ]),
  );
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

const layOut = () =>
  fireEvent(screen.getByTestId("block-list"), "layout", {
    nativeEvent: { layout: { height: 600 } },
  });

beforeEach(() => setFontScale(1));

it("adds a link, hides it and publishes once it shows", async () => {
  const { stored, expectStored } = await openEditor([]);
  await press("Add block");
  await press(/^Link/);
  await press("Save");
  expect(await screen.findByText("URL can't be empty")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("URL can't be empty");
  await userEvent.paste(screen.getByLabelText("URL"), "youtube.com/@kiln");
  await press("Save");
  await expectStored(["YouTube"]);

  fireEvent(screen.getByLabelText("Show YouTube"), "valueChange", false);
  await press("Publish");
  expect(await screen.findByText("Add a visible block first")).toBeOnTheScreen();
  await press("Undo");
  await press("Publish");
  await screen.findByText("Published · all changes saved");
  expect(await stored()).toMatchObject({ status: "published", blocks: [{ hidden: false }] });
});

it("moves a dragged row, and leaves it be when the system takes the touch", async () => {
  const { store, expectStored } = await openEditor(["A", "B", "C"]);
  layOut();
  await drag(30, ROW_PITCH_PT + 30, State.CANCELLED);
  await drag(2 * ROW_PITCH_PT + 30, 30);
  await expectStored(["C", "A", "B"]);
  expect(store.calls.filter(({ name }) => name === "moveBlocks")).toHaveLength(1);
});

it("drags by the taller rows of large type", async () => {
  setFontScale(2);
  const { expectStored } = await openEditor(["A", "B", "C"]);
  layOut();
  await drag(2 * ROW_PITCH_PT + 30, 30);
  await expectStored(["B", "A", "C"]);
});

it("deletes a swiped row, and brings it back from the toast", async () => {
  const { stored, expectStored } = await openEditor(["A", "B", "C"]);
  const swipe = getByGestureTestId(`swipe-${(await stored()).blocks[1]!.id}`);
  await act(async () => fireGestureHandler(swipe, [{ translationX: -20 }, { translationX: -200 }]));
  await expectStored(["A", "C"]);
  const toast = screen.getByText("Deleted “B”");
  expect(toast).toBeOnTheScreen();
  await userEvent.press(screen.getByText("Undo"));
  await expectStored(["A", "B", "C"]);
});

it("moves a row by a screen reader's action, and says its new position", async () => {
  const { expectStored } = await openEditor(["A", "B", "C"]);
  const row = screen.getByRole("button", { name: "A, example.com" });
  expect(row.props.accessibilityActions).toContainEqual({ name: "down", label: "Move down" });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "down" } });
  await expectStored(["B", "A", "C"]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Moved “A” to position 2 of 3",
  );
});

it("starts selecting on a long press, and deletes the selection together", async () => {
  const { expectStored } = await openEditor(["A", "B", "C"]);
  await userEvent.longPress(screen.getByRole("button", { name: "A, example.com" }), {
    duration: 700,
  });
  await userEvent.press(screen.getByRole("checkbox", { name: "Select C" }));
  await press("Delete");
  await expectStored(["B"]);
});

it("queues an edit while offline, with Publish disabled, and sends it on reconnecting", async () => {
  const { store, expectStored } = await openEditor(["A"]);
  await setOnline(store, false);
  await press("A, example.com");
  await userEvent.paste(await screen.findByLabelText("Title"), "On a train");
  await press("Save");
  await screen.findByText("Draft · 1 change waiting");
  expect(within(screen.getByTestId("block-row")).getByText("On a train")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();

  await setOnline(store, true);
  await screen.findByText("Draft · all changes saved");
  await expectStored(["On a train"]);
});

it("ends selecting at the system's Back, and stays in the Editor", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await openEditor(["A", "B"]);
  await press("Select blocks");
  const newestFirst = listen.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void newestFirst.some((listener) => listener({} as never)));
  expect(await screen.findByRole("button", { name: "More for A" })).toBeOnTheScreen();
});

it("goes from a row's menu to its form in one modal, since iOS would drop a second", async () => {
  await openEditor(["A"]);
  await press("More for A");
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await press("Edit or schedule");
  await screen.findByLabelText("URL");
  expect(modal).not.toBeNull();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});
