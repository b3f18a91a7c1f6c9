import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';
import { convertPathToUri } from '../../paths';
import type { ResizeOptions } from '../../photos';

/** The library applies the EXIF orientation itself. */
const EXTRA_ROTATION_DEGREES = 0;
const KEEPS_EXIF = false;

/**
 * The library subsamples only while both edges stay above the requested square, so a square of
 * the long edge decodes a 12 MP photo whole. Covering a square of the short edge gives the same
 * size from a quarter of the pixels, in any EXIF orientation.
 */
async function calculateTargetSquare(uri: string, maxEdgePx: number) {
  const shortEdgePx = await Image.getSize(uri).then(
    ({ width, height }) =>
      Math.floor(
        (maxEdgePx * Math.min(width, height)) / Math.max(width, height),
      ),
    () => 0,
  );
  // An edge of 0 would make the library divide by zero.
  return shortEdgePx > 0
    ? ({ mode: 'cover', edgePx: shortEdgePx } as const)
    : ({ mode: 'contain', edgePx: maxEdgePx } as const);
}

export async function writeResizedJpeg({
  sourcePath,
  maxEdgePx,
  quality,
}: Omit<ResizeOptions, 'targetPath'>): Promise<string> {
  // The library reads the orientation through ContentResolver, which needs a URI scheme.
  const uri = convertPathToUri(sourcePath);
  const { mode, edgePx } = await calculateTargetSquare(uri, maxEdgePx);
  const { path } = await ImageResizer.createResizedImage(
    uri,
    edgePx,
    edgePx,
    'JPEG',
    quality,
    EXTRA_ROTATION_DEGREES,
    null,
    KEEPS_EXIF,
    { mode, onlyScaleDown: true },
  );
  return path;
}
