const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

let canvasKit;

/** React Native's environment, with the drawing engine that Skia's jest set-up expects. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
    this.global.setTimeout = (...args) => {
      this.timers.push(setTimeout(...args));
      return this.timers.at(-1);
    };
  }

  async teardown() {
    // The query cache leaves timers behind that would keep jest running for minutes.
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
