// The native modules that every screen needs. A test mocks any other for itself.

import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { setUpTests } from "react-native-reanimated";

import { device as mockDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// As in FlashList's own jestSetup, whose other half leaves `FlashList` undefined in this version.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 64 }),
  };
});

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockDevice.network.isConnected }),
  addNetworkStateListener(listener: () => void) {
    mockDevice.network.on("change", listener);
    return { remove: () => mockDevice.network.off("change", listener) };
  },
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props: object) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function WebView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockDevice.webView);
    return <View testID="web-view" {...props} />;
  }
  return { __esModule: true, default: WebView, WebView };
});

// Reanimated follows a list's offset by its native tag.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // The whole app runs here, with its own timers and animations, which no `act` could enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  mockDevice.keychain.clear();
  mockDevice.network.isConnected = true;
  await AsyncStorage.clear();
});
