import type { PhotoAdapters } from '../../photos';
import type { PlatformAdapters } from '../../platform';
import { createNativeImageResizer } from './createNativeImageResizer';

export function createNativePhotoAdapters({
  files,
}: PlatformAdapters): PhotoAdapters {
  return { imageResizer: createNativeImageResizer(files) };
}
