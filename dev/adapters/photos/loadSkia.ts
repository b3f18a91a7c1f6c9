import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { SkiaApi } from '../../../src/adapters/photos';
import { defineDeferredAsset, fetchBlob } from '../deferredAssets';

const downloadSkia = defineDeferredAsset(() =>
  Promise.all([
    import('@shopify/react-native-skia/lib/module/skia/web'),
    import('canvaskit-wasm/bin/full/canvaskit'),
    fetchBlob(wasmUrl).then(URL.createObjectURL),
  ]),
);

let skia: SkiaApi | undefined;

/** Compiles CanvasKit on first use. */
export async function loadSkia(): Promise<SkiaApi> {
  const [{ JsiSkApi }, { default: initializeCanvasKit }, url] =
    await downloadSkia();
  return (skia ??= JsiSkApi(
    await initializeCanvasKit({ locateFile: () => url }),
  ));
}
