import { Skia } from '@shopify/react-native-skia';
import { convertPathToUri } from '../../paths';
import type { PhotoAdapters } from '../../photos';
import type { PlatformAdapters } from '../../platform';
import { createNativeCamera } from './createNativeCamera';
import { createNativeGallery } from './createNativeGallery';
import { createNativeImageResizer } from './createNativeImageResizer';

export function createNativePhotoAdapters({
  files,
  documents,
}: PlatformAdapters): PhotoAdapters {
  return {
    camera: createNativeCamera(files),
    gallery: createNativeGallery(files, documents),
    imageResizer: createNativeImageResizer(files),
    loadSkia: async () => Skia,
    getImageUri: async path => convertPathToUri(path),
  };
}
