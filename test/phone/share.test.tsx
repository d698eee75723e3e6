import { sharePng } from "@fingerpost/mobile/src/lib/share-file";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { createStore } from "../store/core/store";
import { launchApp, setOnline } from "./support/app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "UE5H" }));
jest.mock("@fingerpost/mobile/src/lib/share-file");

const press = (name: string) => userEvent.press(screen.getByRole("button", { name }));

async function openShare() {
  const store = createStore();
  const owner = store.signUp();
  const { id, url } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  await launchApp(store, { account: owner, at: `/pages/${id}/share` });
  await screen.findByLabelText(`QR code for ${url}`);
  return { store, url, isTicked: () => store.pages.get(id)!.page.checklist.shared };
}

test("the share sheet gets the link, and only a finished share ticks the step", async () => {
  const { url, isTicked } = await openShare();
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await press("Share link");
  expect(share).toHaveBeenCalledWith(
    Platform.OS === "ios" ? { url } : { title: "Studio", message: url },
  );
  expect(isTicked()).toBe(false);

  share.mockResolvedValue({ action: Share.sharedAction });
  await press("Share link");
  await waitFor(() => expect(isTicked()).toBe(true));
});

test("the QR code goes to the share sheet as a picture", async () => {
  const { isTicked } = await openShare();
  await press("Save image");
  await waitFor(() => expect(isTicked()).toBe(true));
  expect(sharePng).toHaveBeenCalledWith("studio-qr.png", "UE5H");
});

test("a link copied offline ticks the step on reconnecting", async () => {
  const { store, url, isTicked } = await openShare();
  await setOnline(store, false);
  await press("Copy link");
  expect(await screen.findByText("Link copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(url);

  await setOnline(store, true);
  await waitFor(() => expect(isTicked()).toBe(true));
});
