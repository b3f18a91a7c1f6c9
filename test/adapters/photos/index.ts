import type { ImagePicker, PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { renderJpeg } from '../../../src/services/photos/renderJpeg';
import { convertPathToUri } from '../../../src/adapters/paths';
import { createFakeCamera } from './createFakeCamera';
import { loadNodeSkia } from './loadNodeSkia';

/** Both pickers return `documents.pickedPaths`. */
export function createNodePhotoAdapters({
  files,
  documents,
}: PlatformAdapters) {
  const pickImages: ImagePicker = options =>
    documents.pickFiles({ kind: 'image', ...options });
  return {
    camera: createFakeCamera(files),
    gallery: { pickFromGallery: pickImages, pickFromFiles: pickImages },
    imageResizer: {
      async resizeImage({ sourcePath, targetPath, ...options }) {
        const sourceBase64 = await files.readBase64(sourcePath);
        await files.writeBase64(
          targetPath,
          renderJpeg(await loadNodeSkia(), sourceBase64, options),
        );
      },
    },
    loadSkia: loadNodeSkia,
    getImageUri: async path => convertPathToUri(path),
  } satisfies PhotoAdapters;
}
