import { Images, type Image } from 'react-native-nitro-image';
import { limitLongEdge } from '../../../domain/photos/imageSize';
import type { ResizeOptions } from '../../photos';

/** Returns the path of a new temporary file. Metro selects the `.android` module on Android. */
export async function writeResizedJpeg({
  sourcePath,
  maxEdgePx,
  quality,
}: Omit<ResizeOptions, 'targetPath'>): Promise<string> {
  const source = await Images.loadFromFileAsync(sourcePath);
  let resized: Image | undefined;
  try {
    const { width, height } = limitLongEdge(source, maxEdgePx);
    // Also at an unchanged size: redrawing applies the orientation and drops the metadata.
    resized = await source.resizeAsync(width, height);
    return await resized.saveToTemporaryFileAsync('jpg', quality);
  } finally {
    resized?.dispose();
    source.dispose();
  }
}
