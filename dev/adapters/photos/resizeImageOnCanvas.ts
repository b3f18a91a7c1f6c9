import type { ResizeOptions } from '../../../src/adapters/photos';
import { limitLongEdge } from '../../../src/domain/photos/imageSize';
import { getOpfsFile, writeOpfsFile } from '../opfs';

export async function resizeImageOnCanvas({
  sourcePath,
  targetPath,
  maxEdgePx,
  quality,
}: ResizeOptions): Promise<void> {
  const bitmap = await createImageBitmap(await getOpfsFile(sourcePath));
  const { width, height } = limitLongEdge(bitmap, maxEdgePx);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  await writeOpfsFile(
    targetPath,
    await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
}
