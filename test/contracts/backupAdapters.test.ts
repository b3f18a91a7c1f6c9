import { NativeModules, Platform } from 'react-native';
import { createNativeBackupAdapters } from '../../src/adapters/native/backup';
import { createNativeFileSystem } from '../../src/adapters/native/createNativeFileSystem';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { restoreTestDrive, setUpFakeDrive } from '../backup/setUpFakeDrive';
import { fakeBlobUtil, fakeDisk } from '../libraries/fakeFileLibraries';
import { fakeZipArchiveModule } from '../libraries/fakeZipArchive';
import {
  createTestTask,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import { createRootDirectory } from '../support/openTestServices';
import { createContractTest } from './createContractTest';
import { defineHttpContract } from './httpContract';
import { defineZipContract } from './zipContract';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock(
  'react-native-fs',
  () => require('../libraries/fakeFileLibraries').fakeReactNativeFs,
);
jest.mock('react-native-blob-util', () => ({
  ...require('../libraries/fakeFileLibraries').fakeBlobUtil,
  ...require('../libraries/fakeBlobUtilFetch').fakeBlobUtilFetch,
}));

function createPhoneAdapters(rootDirectory, platform = 'android') {
  Platform.OS = platform;
  NativeModules.RNZipArchive = fakeZipArchiveModule;
  fakeDisk.rootDirectory = rootDirectory;
  const files = createNativeFileSystem();
  const { zip, http } = createNativeBackupAdapters({ files });
  return { files, zip, http };
}

describe.each([
  ['Node', createNodeAdapters],
  ['Android', createPhoneAdapters],
  ['iOS', rootDirectory => createPhoneAdapters(rootDirectory, 'ios')],
])('the zip and HTTP adapters of %s', (_platformName, createAdapters) => {
  const test = createContractTest(rootDirectory => ({
    ...createAdapters(rootDirectory),
    createTimeoutSignal: timeoutMs => AbortSignal.timeout(timeoutMs),
  }));
  defineZipContract(test, expect);
  defineHttpContract(test, expect);
});

describe("the phone's adapters", () => {
  const drive = setUpFakeDrive();

  it('back up and restore over a dropping connection, and pass only JSON through JavaScript', async () => {
    const rootDirectory = createRootDirectory();
    const services = await drive.openInstall(rootDirectory, {
      ...createNodeAdapters(rootDirectory),
      ...createPhoneAdapters(rootDirectory),
    });
    const { tree } = await populateUserData(services, 200_000);
    const expectedData = await readUserData(services);
    const contentSpies = ['readFile', 'writeFile'].map(name =>
      jest.spyOn(fakeBlobUtil.fs, name),
    );
    drive.account.mode = 'dropConnection';

    await backUpToDrive(services, createTestTask());
    await deleteRecord(services, tree.id);
    await restoreTestDrive(services);

    expect(await readUserData(services)).toEqual(expectedData);
    const extensions = contentSpies.flatMap(spy =>
      spy.mock.calls.map(([path]) => path.split('.').at(-1)),
    );
    expect([...new Set(extensions)]).toEqual(['json']);
  });
});
