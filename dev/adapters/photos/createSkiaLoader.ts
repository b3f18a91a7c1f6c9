import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { SkiaApi } from '../../../src/adapters/photos';

async function downloadWasm(): Promise<string> {
  const response = await fetch(wasmUrl);
  return URL.createObjectURL(await response.blob());
}

/**
 * Starts downloading CanvasKit, so that the camera works offline later. The first paint does not
 * wait for it, and it is compiled on first use.
 */
export function createSkiaLoader(): () => Promise<SkiaApi> {
  const urlPromise = downloadWasm().catch(() => wasmUrl);
  let skia: SkiaApi | undefined;
  return async () => {
    const url = await urlPromise;
    return (skia ??= JsiSkApi(
      await initializeCanvasKit({ locateFile: () => url }),
    ));
  };
}
