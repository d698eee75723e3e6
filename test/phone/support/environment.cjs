const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

let canvasKit;

/** React Native's environment, with the drawing engine that Skia's jest set-up expects. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
