import ImageResizer from '@bam.tech/react-native-image-resizer';
import { convertPathToUri } from '../../paths';
import type { ResizeOptions } from '../../photos';

/** The library applies the EXIF orientation itself. */
const EXTRA_ROTATION_DEGREES = 0;
const KEEPS_EXIF = false;

export async function writeResizedJpeg({
  sourcePath,
  maxEdgePx,
  quality,
}: Omit<ResizeOptions, 'targetPath'>): Promise<string> {
  const { path } = await ImageResizer.createResizedImage(
    // It reads the orientation through ContentResolver, which needs a URI scheme.
    convertPathToUri(sourcePath),
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    quality,
    EXTRA_ROTATION_DEGREES,
    null,
    KEEPS_EXIF,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}
