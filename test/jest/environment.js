const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

let canvasKitPromise;

/** Node environment with CanvasKit, on which Skia's Jest set-up draws real pixels. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
  }
};
