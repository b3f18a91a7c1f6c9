import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';
import { createNativeImageResizer } from './createNativeImageResizer';
import { writeResizedJpeg as writeOnAndroid } from './writeResizedJpeg.android';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const OPTIONS = {
  sourcePath: '/cache/a #1',
  targetPath: '/data/a.jpg',
  maxEdgePx: 1600,
  quality: 85,
};

it('on Android passes a URI, adds no rotation, drops EXIF and never enlarges', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/b.JPEG',
    uri: 'file:///cache/b.JPEG',
  });
  expect(await writeOnAndroid(OPTIONS)).toBe('/cache/b.JPEG');
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/a%20%231',
    1600,
    1600,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

describe('on iOS', () => {
  function createFakes(size) {
    const resized = {
      dispose: jest.fn(),
      saveToTemporaryFileAsync: jest.fn(async () => '/temporary/b.jpg'),
    };
    const source = {
      ...size,
      dispose: jest.fn(),
      resizeAsync: jest.fn(async () => resized),
    };
    Images.loadFromFileAsync.mockResolvedValue(source);
    return {
      source,
      resized,
      files: { moveFile: jest.fn(), removePath: jest.fn() },
    };
  }

  it.each([
    [{ width: 3024, height: 4032 }, [1200, 1600]],
    [{ width: 640, height: 480 }, [640, 480]],
  ])(
    'redraws %j at %j and releases both images',
    async (size, expectedSize) => {
      const { source, resized, files } = createFakes(size);
      await createNativeImageResizer(files).resizeImage(OPTIONS);
      expect(source.resizeAsync).toHaveBeenCalledWith(...expectedSize);
      expect(resized.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 85);
      expect(files.moveFile).toHaveBeenCalledWith(
        '/temporary/b.jpg',
        '/data/a.jpg',
      );
      expect(source.dispose).toHaveBeenCalled();
      expect(resized.dispose).toHaveBeenCalled();
    },
  );

  it('removes the temporary file when it cannot be moved', async () => {
    const { files } = createFakes({ width: 640, height: 480 });
    files.moveFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(
      createNativeImageResizer(files).resizeImage(OPTIONS),
    ).rejects.toThrow('ENOSPC');
    expect(files.removePath).toHaveBeenCalledWith('/temporary/b.jpg');
  });
});
