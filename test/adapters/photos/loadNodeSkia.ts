import type { Skia } from '@shopify/react-native-skia';

let skiaPromise: Promise<typeof Skia> | undefined;

async function initializeSkia(): Promise<typeof Skia> {
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await initializeCanvasKit());
}

/** Returns Skia's own API over CanvasKit, which is compiled on the first call. */
export function loadNodeSkia(): Promise<typeof Skia> {
  return (skiaPromise ??= initializeSkia());
}
