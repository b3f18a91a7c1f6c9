import { Skia } from '@shopify/react-native-skia';
import { convertPathToUri } from '../../paths';
import type { PhotoAdapters } from '../../photos';
import type { PlatformAdapters } from '../../platform';
import { moveTemporaryFile } from '../moveTemporaryFile';
import { createNativeCamera } from './createNativeCamera';
import { createNativeGallery } from './createNativeGallery';
import { writeResizedJpeg } from './writeResizedJpeg';

export function createNativePhotoAdapters({
  files,
  documents,
}: PlatformAdapters): PhotoAdapters {
  return {
    camera: createNativeCamera(files),
    gallery: createNativeGallery(files, documents),
    imageResizer: {
      resizeImage: async ({ targetPath, ...options }) =>
        moveTemporaryFile(files, await writeResizedJpeg(options), targetPath),
    },
    loadSkia: async () => Skia,
    getImageUri: async path => convertPathToUri(path),
  };
}
