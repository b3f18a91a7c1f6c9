import type { SkiaApi } from '../../../src/adapters/photos';

let skiaPromise: Promise<SkiaApi> | undefined;

async function initializeSkia(): Promise<SkiaApi> {
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await initializeCanvasKit());
}

/** Returns Skia's own API over CanvasKit, which is compiled on the first call. */
export function loadNodeSkia(): Promise<SkiaApi> {
  return (skiaPromise ??= initializeSkia());
}
