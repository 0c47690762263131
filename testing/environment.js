const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initSqlJs = require('sql.js');

let libraries;

/** React Native's environment with real Skia and SQLite, which each worker loads once. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    libraries ??= { CanvasKit: await initCanvasKit({}), SqlJs: await initSqlJs() };
    // The libraries check their arguments against the typed arrays of their own realm.
    Object.assign(this.global, libraries, { Uint8Array, Float32Array, ArrayBuffer });
  }
};
