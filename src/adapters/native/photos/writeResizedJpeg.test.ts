import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { simulateAndroidResize } from '../../../../test/libraries/fakeImageResizer';
import { createNativePhotoAdapters } from '.';
import { writeResizedJpeg as writeOnAndroid } from './writeResizedJpeg.android';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const getSizeSpy = jest.spyOn(Image, 'getSize');
const OPTIONS = {
  sourcePath: '/cache/a #1',
  targetPath: '/data/a.jpg',
  maxEdgePx: 1600,
  quality: 85,
};

it('on Android passes a URI, adds no rotation, drops EXIF and never enlarges, also when the size is unknown', async () => {
  getSizeSpy.mockRejectedValue(new Error('Failed to get the size'));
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

it.each([
  [{ width: 4000, height: 3000, isRotated: true }, [1200, 1600]],
  [{ width: 3024, height: 4032 }, [1200, 1600]],
  [{ width: 4000, height: 1800, isRotated: true }, [720, 1600]],
  [{ width: 8160, height: 6120, isRotated: true }, [1200, 1600]],
  [{ width: 16000, height: 3000 }, [1600, 300]],
  [{ width: 3000, height: 1 }, [1600, 1]],
  [{ width: 640, height: 480 }, [640, 480]],
])(
  'on Android resizes %j to %j from at most 25 MB of pixels',
  async (source, expectedSize) => {
    const { width, height } = source;
    getSizeSpy.mockResolvedValue(
      source.isRotated ? { width: height, height: width } : source,
    );
    ImageResizer.createResizedImage.mockResolvedValue({
      path: '/cache/b.JPEG',
    });
    await writeOnAndroid(OPTIONS);
    const [, boxWidth, boxHeight, ...rest] =
      ImageResizer.createResizedImage.mock.lastCall;
    const { size, decodedBytes } = simulateAndroidResize(
      source,
      boxWidth,
      boxHeight,
      rest.at(-1),
    );
    expect(size).toEqual(expectedSize);
    expect(decodedBytes).toBeLessThanOrEqual(25e6);
  },
);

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
      await createNativePhotoAdapters({ files }).imageResizer.resizeImage(
        OPTIONS,
      );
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
      createNativePhotoAdapters({ files }).imageResizer.resizeImage(OPTIONS),
    ).rejects.toThrow('ENOSPC');
    expect(files.removePath).toHaveBeenCalledWith('/temporary/b.jpg');
  });
});
