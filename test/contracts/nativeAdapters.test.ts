import { Platform } from 'react-native';
import { createNativeFileSystem } from '../../src/adapters/native/createNativeFileSystem';
import { createNativeSqlDriver } from '../../src/adapters/native/createNativeSqlDriver';
import { fakeDisk } from '../libraries/fakeFileLibraries';
import { createContractTest } from './createContractTest';
import { defineFileSystemContract } from './fileSystemContract';
import { defineSqlDriverContract } from './sqlDriverContract';

jest.mock(
  'react-native-fs',
  () => require('../libraries/fakeFileLibraries').fakeReactNativeFs,
);
jest.mock(
  'react-native-blob-util',
  () => require('../libraries/fakeFileLibraries').fakeBlobUtil,
);
jest.mock(
  'react-native-file-access',
  () => require('../libraries/fakeFileLibraries').fakeFileAccess,
);
/** Selects the platform's module, as Metro does. */
function mockPlatformFunction(name) {
  const suffix = Platform.OS === 'android' ? '.android' : '';
  return jest.requireActual(`../../src/adapters/native/${name}${suffix}`)[name];
}
jest.mock('../../src/adapters/native/readFreeBytes', () => ({
  readFreeBytes: () => mockPlatformFunction('readFreeBytes')(),
}));
jest.mock('../../src/adapters/native/createSymbolicLink', () => ({
  createSymbolicLink: (...paths) =>
    mockPlatformFunction('createSymbolicLink')(...paths),
}));
jest.mock('react-native-nitro-sqlite', () =>
  require('../libraries/fakeNitroSqlite'),
);

describe.each(['android', 'ios'])('native adapters on %s', platform => {
  const test = createContractTest(rootDirectory => {
    Platform.OS = platform;
    Object.assign(fakeDisk, {
      rootDirectory,
      isFull: false,
      excludedPaths: [],
    });
    const files = createNativeFileSystem();
    return { files, sql: createNativeSqlDriver(files) };
  });

  defineFileSystemContract(test, expect);
  defineSqlDriverContract(test, expect);

  test('keeps the disk-full message and removes the partial file', async ({
    files,
    directory,
  }) => {
    fakeDisk.isFull = true;
    await expect(files.writeText(`${directory}/a`, 'text')).rejects.toThrow(
      'No space left',
    );
    expect(await files.listDirectory(directory)).toEqual([]);
  });

  test('reports no free space when only reserved blocks are left', async ({
    files,
  }) => {
    fakeDisk.isFull = true;
    expect(await files.getFreeBytes()).toBe(0);
  });

  test('returns a string for invalid UTF-8', async ({ files, directory }) => {
    await files.writeBase64(`${directory}/a`, 'MjGw');
    expect(await files.readText(`${directory}/a`)).toBe(
      platform === 'ios' ? '' : '21\uFFFD',
    );
  });

  test('leaves no temporary file after a truncated read', async ({
    files,
    directory,
  }) => {
    await files.writeText(`${directory}/a`, 'text');
    await files.readBase64(`${directory}/a`, 2);
    expect(await files.listDirectory(files.cacheDirectory)).toEqual([
      'contract',
    ]);
  });

  test('keeps the database in dataDirectory, excluded from backup', async ({
    sql,
    files,
  }) => {
    await sql.openConnection('a.db');
    expect(
      await files.listDirectory(`${files.dataDirectory}/database`),
    ).toContain('a.db');
    expect(fakeDisk.excludedPaths).toContain(files.dataDirectory);
  });

  test('opens a database that was left open by a JavaScript reload', async ({
    sql,
    files,
  }) => {
    await sql.openConnection('a.db');
    const connection =
      await createNativeSqlDriver(files).openConnection('a.db');
    expect(await connection.execute('SELECT 1 AS value', [])).toEqual([
      { value: 1 },
    ]);
  });
});
