import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";

import { createStore } from "../store/core/store";
import { launchApp, setOnline } from "./support/app";
import { files } from "./support/file-system";

jest.mock("expo-file-system", () => require("./support/file-system"));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: () => mockImage({ width: 3024, height: 4032 }) },
}));

// A phone's own, which takes a description of a file.
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

function mockImage(size: object): object {
  return {
    ...size,
    resize: mockImage,
    renderAsync: async () => mockImage(size),
    release() {},
    async saveAsync({ format }: { format: string }) {
      files.set("/cache/shrunk", { base64: format, modificationTime: Date.now() });
      return { ...size, uri: "/cache/shrunk" };
    },
  };
}

function libraryGives(asset: object | null, granted = true) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: asset && [asset] } as never);
}

const SIDEWAYS_HEIC = { uri: "/library/1.heic", mimeType: "image/heic", width: 4032, height: 3024 };

const press = async (name: string) => userEvent.press(await screen.findByRole("button", { name }));

async function choosePhoto() {
  const store = createStore();
  const owner = store.signUp();
  const { id } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  await launchApp(store, { account: owner, at: `/pages/${id}?block=photo` });
  await press("Choose photo");
  const sent = () => store.calls.filter(({ name }) => ["uploadPicture", "addBlock"].includes(name));
  return { store, id, sent };
}

beforeEach(() => files.clear());

test("denied photo access offers to open Settings", async () => {
  libraryGives(SIDEWAYS_HEIC, false);
  await choosePhoto();
  await press("Open Settings");
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a picture past 110 megapixels is refused before it is decoded", async () => {
  libraryGives({ ...SIDEWAYS_HEIC, width: 16_320, height: 12_240 });
  const { sent } = await choosePhoto();
  await screen.findByText(/110 megapixels/);
  expect([files.size, sent()]).toEqual([0, []]);
});

test("a HEIC picked offline is kept as an upright JPEG, and goes ahead of its edit after a restart", async () => {
  files.set("/documents/unsent-pictures/abandoned", { base64: "", modificationTime: 0 });
  libraryGives(null);
  const { store, id, sent } = await choosePhoto();

  await setOnline(store, false);
  libraryGives(SIDEWAYS_HEIC);
  await press("Choose photo");
  await screen.findByText(/It uploads when you reconnect/);
  await press("Save");
  await screen.findByText(/waiting/);
  const uri = expect.stringMatching(/^\/documents\/.*-1280x1707$/);
  expect([...files]).toMatchObject([[uri, { base64: "jpeg" }]]);

  await screen.unmountAsync();
  await setOnline(store, true);
  await launchApp(store);
  await waitFor(() => expect(sent()).toHaveLength(2));
  const [upload, edit] = sent().map(({ body }) => body) as [FormData, object];
  expect(upload.getAll("file")).toMatchObject([{ uri }]);
  expect(upload.getAll("pageId")).toEqual([id]);
  expect(edit).toMatchObject({
    config: { imageUrl: `/media/${upload.getAll("id")}-1280x1707.webp` },
  });
  expect(files.size).toBe(0);
});
