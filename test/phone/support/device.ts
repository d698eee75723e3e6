import { EventEmitter } from "node:events";

/** The state behind the mocked native modules. It is reset before each test. */
export const device = {
  keychain: new Map<string, string>(),
  network: Object.assign(new EventEmitter(), { isConnected: true }),
  /** What every WebView's ref offers. */
  webView: { postMessage: jest.fn(), injectJavaScript: jest.fn(), reload: jest.fn() },
};
