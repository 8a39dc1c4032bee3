const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitLoading = initializeCanvasKit();

/** React Native's test environment, with the WebAssembly build of Skia. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitLoading;
  }
};
