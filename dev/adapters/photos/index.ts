import { createDocumentImagePicker } from '../../../src/adapters/createDocumentImagePicker';
import type { PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { createBrowserCamera } from './createBrowserCamera';
import { createImageUriCache } from './createImageUriCache';
import { createSkiaLoader } from './createSkiaLoader';
import { resizeImageOnCanvas } from './resizeImageOnCanvas';

export async function createBrowserPhotoAdapters({
  documents,
}: PlatformAdapters): Promise<PhotoAdapters> {
  const pickImages = createDocumentImagePicker(documents);
  return {
    camera: createBrowserCamera(),
    gallery: { pickFromGallery: pickImages, pickFromFiles: pickImages },
    imageResizer: { resizeImage: resizeImageOnCanvas },
    loadSkia: createSkiaLoader(),
    getImageUri: createImageUriCache(),
  };
}
