import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FileSystem } from 'react-native-file-access';
import { createNativeIncomingFiles } from './createNativeIncomingFiles';

jest.mock('uuid', () => ({ v4: () => 'uuid' }));
jest.mock('react-native-blob-util', () => ({ fs: { cp: jest.fn() } }));
jest.mock('react-native-file-access', () => ({
  FileSystem: { stat: jest.fn() },
}));
jest.mock('react-native-fs', () => ({
  exists: async path => path === '/output',
  unlink: jest.fn(),
}));
jest.mock('./statDocument', () => ({
  statDocument: uri =>
    jest
      .requireActual(
        uri.startsWith('content:')
          ? './statDocument.android'
          : './statDocument',
      )
      .statDocument(uri),
}));

const CONTENT_URI = 'content://com.whatsapp.provider.media/item/5f1c';
const INBOX_URI =
  'file:///private/var/app/Documents/Inbox/%E0%AA%B5%E0%AA%A8%201.kml';
const OPTIONS = { outputDirectory: '/output' };

const files = { moveFile: jest.fn() };
const incomingFiles = createNativeIncomingFiles(files);

async function listReportedUris(initialUri, eventUris) {
  const reportedUris = [];
  Linking.getInitialURL.mockResolvedValue(initialUri);
  Linking.addEventListener.mockReturnValue({ remove() {} });
  incomingFiles.subscribe(uri => reportedUris.push(uri));
  eventUris.forEach(url => Linking.addEventListener.mock.lastCall[1]({ url }));
  await Linking.getInitialURL();
  return reportedUris;
}

it.each([
  ['android', CONTENT_URI, [], [CONTENT_URI]],
  ['android', CONTENT_URI, [CONTENT_URI], [CONTENT_URI]],
  ['android', null, [CONTENT_URI, CONTENT_URI], [CONTENT_URI, CONTENT_URI]],
  ['android', 'file:///sdcard/beat.kml', ['geo:21,70'], ['geo:21,70']],
  [
    'ios',
    'org.vannondh.app:/oauth?code=1',
    ['file:///private/var/cloud/beat.kml', INBOX_URI],
    [INBOX_URI],
  ],
])(
  'on %s, of the initial %s and the events %j, reports %j',
  async (platform, initialUri, eventUris, expectedUris) => {
    Platform.OS = platform;
    expect(await listReportedUris(initialUri, eventUris)).toEqual(expectedUris);
  },
);

it("copies on Android under the provider's name, also without one, and reports a lapsed grant", async () => {
  Platform.OS = 'android';
  const beforeCopy = jest.fn();
  FileSystem.stat.mockResolvedValueOnce({ filename: 'beat.kml', size: 7 });
  expect(
    await incomingFiles.copyFile(CONTENT_URI, { ...OPTIONS, beforeCopy }),
  ).toEqual({ fileName: 'beat.kml', path: '/output/uuid' });
  expect(beforeCopy).toHaveBeenCalledWith(7);
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(CONTENT_URI, '/output/uuid');

  FileSystem.stat.mockRejectedValue(new Error('ENOENT'));
  expect(await incomingFiles.copyFile(CONTENT_URI, OPTIONS)).toEqual({
    fileName: '5f1c',
    path: '/output/uuid',
  });
  BlobUtil.fs.cp.mockRejectedValue(new Error('Permission Denial'));
  expect((await incomingFiles.copyFile(CONTENT_URI, OPTIONS)).path).toBeNull();
});

it('moves the file out of the Inbox on iOS, and decodes its name', async () => {
  Platform.OS = 'ios';
  expect((await incomingFiles.copyFile(INBOX_URI, OPTIONS)).fileName).toBe(
    'વન 1.kml',
  );
  expect(files.moveFile).toHaveBeenCalledWith(
    '/private/var/app/Documents/Inbox/વન 1.kml',
    '/output/uuid',
  );
});
