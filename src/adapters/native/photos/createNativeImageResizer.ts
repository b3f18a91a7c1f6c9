import type { FileSystem } from '../../files';
import type { ImageResizer } from '../../photos';
import { writeResizedJpeg } from './writeResizedJpeg';

export function createNativeImageResizer(files: FileSystem): ImageResizer {
  return {
    async resizeImage({ targetPath, ...options }) {
      const temporaryPath = await writeResizedJpeg(options);
      try {
        await files.moveFile(temporaryPath, targetPath);
      } finally {
        await files.removePath(temporaryPath);
      }
    },
  };
}
