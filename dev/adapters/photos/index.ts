import type { ImagePicker, PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { createBrowserCamera } from './createBrowserCamera';
import { createImageUriCache } from './createImageUriCache';
import { loadSkia } from './loadSkia';
import { resizeImageOnCanvas } from './resizeImageOnCanvas';

export async function createBrowserPhotoAdapters({
  documents,
}: PlatformAdapters): Promise<PhotoAdapters> {
  const pickImages: ImagePicker = options =>
    documents.pickFiles({ kind: 'image', ...options });
  return {
    camera: createBrowserCamera(),
    gallery: { pickFromGallery: pickImages, pickFromFiles: pickImages },
    imageResizer: { resizeImage: resizeImageOnCanvas },
    loadSkia,
    getImageUri: createImageUriCache(),
  };
}
