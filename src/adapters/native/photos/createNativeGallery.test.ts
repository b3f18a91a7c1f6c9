import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createNativeGallery } from './createNativeGallery';

jest.mock('uuid', () => ({ v4: () => 'uuid' }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const OPTIONS = { maxCount: 4, outputDirectory: '/output' };
const files = {
  cacheDirectory: '/cache',
  moveFile: jest.fn(),
  copyFile: jest.fn(async () => {}),
  removePath: jest.fn(),
};
const documents = { pickFiles: jest.fn(async () => []) };
const pickFromGallery = () =>
  createNativeGallery(files, documents).pickFromGallery(OPTIONS);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('asks for unconverted photos, moves their copies, and marks one that is missing', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///cache/lost.jpg', fileName: 'a.jpg' },
      { uri: 'file:///cache/copy%201.jpg', fileName: 'b.heic' },
    ],
  });
  files.moveFile.mockRejectedValueOnce(new Error('ENOENT'));
  expect(await pickFromGallery()).toEqual([
    { fileName: 'a.jpg', path: null },
    { fileName: 'b.heic', path: '/output/uuid' },
  ]);
  expect(files.moveFile).toHaveBeenCalledWith(
    '/cache/copy 1.jpg',
    '/output/uuid',
  );
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 4,
    assetRepresentationMode: 'current',
  });
});

it('never moves an original that the library did not copy', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///sdcard/DCIM/a.jpg' }],
  });
  expect(await pickFromGallery()).toEqual([
    { fileName: 'a.jpg', path: '/output/uuid' },
  ]);
  expect(files.copyFile).toHaveBeenCalledWith(
    '/sdcard/DCIM/a.jpg',
    '/output/uuid',
  );
  expect(files.moveFile).not.toHaveBeenCalled();
});

it('returns no file on cancel, and rejects when the response holds an error', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickFromGallery()).toEqual([]);
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });
  await expect(pickFromGallery()).rejects.toThrow('Activity error');
});

it.each([
  [28, 0],
  [29, 1],
])(
  'on API level %d makes %d media location requests, then opens the documents picker',
  async (apiLevel, expectedCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const requestSpy = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('denied');
    await createNativeGallery(files, documents).pickFromFiles(OPTIONS);
    expect(requestSpy).toHaveBeenCalledTimes(expectedCount);
    expect(documents.pickFiles).toHaveBeenCalledWith({
      kind: 'image',
      maxCount: 4,
      outputDirectory: '/output',
    });
  },
);

it('has no second picker on iOS', () => {
  Platform.OS = 'ios';
  expect(createNativeGallery(files, documents).pickFromFiles).toBeNull();
});
