import type { PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { renderJpeg } from '../../../src/services/photos/renderJpeg';
import { loadNodeSkia } from './loadNodeSkia';

export function createNodePhotoAdapters({ files }: PlatformAdapters) {
  return {
    imageResizer: {
      async resizeImage({ sourcePath, targetPath, ...options }) {
        const sourceBase64 = await files.readBase64(sourcePath);
        await files.writeBase64(
          targetPath,
          renderJpeg(await loadNodeSkia(), sourceBase64, options),
        );
      },
    },
  } satisfies PhotoAdapters;
}
