import type { FileSystem } from '../../files';
import type { ImageResizer } from '../../photos';
import { moveTemporaryFile } from './moveTemporaryFile';
import { writeResizedJpeg } from './writeResizedJpeg';

export function createNativeImageResizer(files: FileSystem): ImageResizer {
  return {
    resizeImage: async ({ targetPath, ...options }) =>
      moveTemporaryFile(files, await writeResizedJpeg(options), targetPath),
  };
}
