import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { createNativeDocuments } from '../../src/adapters/native/createNativeDocuments';
import { createNativeFileSystem } from '../../src/adapters/native/createNativeFileSystem';
import { fakeDialog } from '../libraries/fakeDocumentPicker';
import {
  fakeBlobUtil,
  fakeDisk,
  fakeReactNativeFs,
} from '../libraries/fakeFileLibraries';
import { createContractTest } from './createContractTest';

jest.mock(
  'react-native-fs',
  () => require('../libraries/fakeFileLibraries').fakeReactNativeFs,
);
jest.mock(
  'react-native-blob-util',
  () => require('../libraries/fakeFileLibraries').fakeBlobUtil,
);
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () =>
  require('../libraries/fakeDocumentPicker'),
);

function createPlatformTest(platform) {
  return createContractTest(rootDirectory => {
    Platform.OS = platform;
    Object.assign(fakeDisk, { rootDirectory, isFull: false });
    fakeDialog.path = `${rootDirectory}/હદ #1.kml`;
    writeFileSync(fakeDialog.path, '0123456789');
    const files = createNativeFileSystem();
    return { files, documents: createNativeDocuments(files) };
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('picking on %s', platform => {
  const test = createPlatformTest(platform);

  test('leaves one copy, in outputDirectory', async ({
    documents,
    directory,
  }) => {
    const [{ fileName, path }] = await documents.pickFiles({
      outputDirectory: directory,
    });
    expect([fileName, dirname(path)]).toEqual(['હદ #1.kml', directory]);
    expect(readFileSync(path, 'utf8')).toBe('0123456789');
    expect(existsSync(fakeDialog.path)).toBe(platform === 'android');
  });
});

describe('on Android', () => {
  const test = createPlatformTest('android');

  test('leaves no partial file after a failed copy', async ({
    documents,
    files,
    directory,
  }) => {
    fakeDisk.isFull = true;
    expect(
      await documents.pickFiles({ outputDirectory: directory }),
    ).toMatchObject([{ path: null }]);
    expect(readdirSync(files.cacheDirectory, { recursive: true })).toEqual([
      'contract',
    ]);
  });

  test('copies nothing when beforeCopy rejects', async ({
    documents,
    directory,
  }) => {
    const beforeCopy = sizeBytes =>
      Promise.reject(new Error(`sizeBytes is ${sizeBytes}`));
    await expect(
      documents.pickFiles({ outputDirectory: directory, beforeCopy }),
    ).rejects.toThrow('sizeBytes is 10');
    expect(readdirSync(directory)).toEqual([]);
  });

  test('keeps no byte of a longer file that it saves over', async ({
    documents,
    directory,
  }) => {
    const path = `${directory}/અહેવાલ #1.csv`;
    writeFileSync(path, 'new');
    expect(await documents.saveFile({ path })).toBe(true);
    expect(readFileSync(fakeDialog.path, 'utf8')).toBe('new');
  });

  test('writes once to a shorter file, and to one that cannot be read back', async ({
    documents,
    directory,
  }) => {
    const path = `${directory}/report.csv`;
    writeFileSync(path, 'longer than the target');
    const copySpy = jest.spyOn(fakeReactNativeFs, 'copyFile');
    expect(await documents.saveFile({ path })).toBe(true);
    jest.spyOn(fakeBlobUtil.fs, 'slice').mockRejectedValue(new Error('ENOENT'));
    expect(await documents.saveFile({ path })).toBe(true);
    expect(copySpy).not.toHaveBeenCalled();
  });
});
