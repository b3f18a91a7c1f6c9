import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { createNodeFileSystem } from '../../../../test/adapters/createNodeFileSystem';
import { createRootDirectory } from '../../../../test/support/openTestServices';
import { createZipFile } from './nativeZip';

jest.mock('react-native-file-access', () => ({
  FileSystem: { symlink: require('node:fs/promises').symlink },
}));
jest.mock('react-native-fs', () => ({
  exists: async path => require('node:fs').existsSync(path),
  moveFile: async (...paths) => require('node:fs').renameSync(...paths),
}));
// Selects the platform's module, as Metro does.
jest.mock('../createSymbolicLink', () =>
  require('../createSymbolicLink.android'),
);

it('stops inside a subdirectory on Android, leaves its files, and zips them all on a retry', async () => {
  const files = createNodeFileSystem(createRootDirectory());
  const directory = `${files.dataDirectory}/store`;
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  fs.mkdirSync(`${directory}/photos`, { recursive: true });
  names.forEach(name => fs.writeFileSync(`${directory}/photos/${name}`, name));
  const controller = new AbortController();
  const readContents = [];
  NativeModules.RNZipArchive = {
    addListener() {},
    removeListeners() {},
    // RNZipArchiveModule.java looks at its flag only between the entries of the top directory.
    async cancel() {},
    async zipFolder(sourcePath) {
      for (const name of fs.readdirSync(`${sourcePath}/photos`)) {
        readContents.push(await files.readText(`${sourcePath}/photos/${name}`));
        controller.abort();
      }
    },
  };
  const archivePath = `${files.cacheDirectory}/archive.zip`;

  await expect(
    createZipFile(files, directory, archivePath, { signal: controller.signal }),
  ).rejects.toThrow('ENOENT');
  expect(readContents.splice(0)).toEqual(['a.jpg']);
  await createZipFile(files, directory, archivePath);
  expect(readContents).toEqual(names);
});
