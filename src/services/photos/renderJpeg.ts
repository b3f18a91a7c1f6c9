import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
} from '@shopify/react-native-skia';
import type { SkiaApi } from '../../adapters/photos';
import { limitLongEdge } from '../../domain/photos/imageSize';
import type { Rect, Size } from '../../domain/pixels';

// Importing the enums as values would load the native library outside its adapter.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NO_MIPMAP: MipmapMode.None = 0;

interface JpegOptions {
  maxEdgePx: number;
  quality: number;
  /** Selects a part of the upright source image. The default is all of it. */
  getCropRect?(imageSize: Size): Rect;
  drawOverlay?(canvas: SkCanvas, outputSize: Size): void;
}

/** Skia reports a failure by returning null. */
export function requireResult<Result>(
  result: Result | null,
  operation: string,
): Result {
  if (!result) {
    throw new Error(`Skia could not ${operation}`);
  }
  return result;
}

/** Decodes sourceBase64, applies its EXIF orientation, and returns a JPEG without EXIF as base64. */
export function renderJpeg(
  skia: SkiaApi,
  sourceBase64: string,
  { maxEdgePx, quality, getCropRect, drawOverlay }: JpegOptions,
): string {
  // The garbage collector does not see the megabytes that each of these holds.
  const resources: { dispose(): void }[] = [];
  function trackResource<Resource extends { dispose(): void }>(
    resource: Resource,
  ): Resource {
    resources.unshift(resource);
    return resource;
  }

  try {
    const data = trackResource(skia.Data.fromBase64(sourceBase64));
    const image = trackResource(
      requireResult(skia.Image.MakeImageFromEncoded(data), 'decode the image'),
    );
    const imageSize = { width: image.width(), height: image.height() };
    const crop = getCropRect?.(imageSize) ?? { x: 0, y: 0, ...imageSize };
    const outputSize = limitLongEdge(crop, maxEdgePx);
    // A CPU surface: a GPU one is tied to a thread and can be lost in the background.
    const surface = trackResource(
      requireResult(
        skia.Surface.Make(outputSize.width, outputSize.height),
        'allocate a surface',
      ),
    );
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    canvas.drawImageRectOptions(
      image,
      crop,
      { x: 0, y: 0, ...outputSize },
      LINEAR_FILTER,
      NO_MIPMAP,
    );
    drawOverlay?.(canvas, outputSize);
    const snapshot = trackResource(surface.makeImageSnapshot());
    return requireResult(
      snapshot.encodeToBase64(JPEG_FORMAT, quality),
      'encode the JPEG',
    );
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
