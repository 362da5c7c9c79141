const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const ort = require('onnxruntime-web');

ort.env.wasm.numThreads = 1;

/** Adds the WebAssembly builds of Skia and ONNX Runtime, which cannot load inside Jest's sandbox. */
module.exports = class WasmEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.ort = ort;
    // Both libraries check arguments with `instanceof`, which fails across realms.
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
  }
};
