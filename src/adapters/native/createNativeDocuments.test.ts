import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createNativeDocuments } from './createNativeDocuments';

jest.mock('uuid', () => ({ v4: () => 'uuid' }));
jest.mock('react-native-blob-util', () => ({ fs: { cp: jest.fn() } }));
jest.mock('react-native-fs', () => ({
  exists: async path => path === '/output',
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*', images: 'image/*' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICK_OPTIONS = {
  kind: 'image',
  maxCount: 2,
  outputDirectory: '/output',
};
const REPORT = { path: '/cache/વન #1.pdf', mimeType: 'application/pdf' };
const REPORT_URI = 'file:///cache/%E0%AA%B5%E0%AA%A8%20%231.pdf';

const documents = createNativeDocuments({});

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

it.each([
  ['android', 'open'],
  ['ios', 'import'],
])(
  'picks on %s in %s mode, and returns no file on cancel',
  async (platform, mode) => {
    Platform.OS = platform;
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documents.pickFiles(PICK_OPTIONS)).toEqual([]);
    expect(pick).toHaveBeenCalledWith({
      mode,
      type: 'image/*',
      allowMultiSelection: true,
    });
  },
);

it('rejects when the picker fails for another reason', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(documents.pickFiles(PICK_OPTIONS)).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

it('names each copy itself, and reports a failed copy as a null path', async () => {
  Platform.OS = 'android';
  pick.mockResolvedValue([
    { uri: 'content://provider/1', name: null },
    { uri: 'content://provider/2', name: '../b.jpg' },
  ]);
  BlobUtil.fs.cp.mockRejectedValueOnce(new Error('No content provider'));
  expect(await documents.pickFiles(PICK_OPTIONS)).toEqual([
    { fileName: '1', path: null },
    { fileName: '../b.jpg', path: '/output/uuid' },
  ]);
});

it('saves a copy from an encoded URI', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);
  expect(await documents.saveFile(REPORT)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [REPORT_URI],
    fileName: 'વન #1.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

it('distinguishes a cancelled save from a failed one', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documents.saveFile(REPORT)).toBe(false);
  saveDocuments.mockResolvedValueOnce([{ error: 'No output stream' }]);
  await expect(documents.saveFile(REPORT)).rejects.toThrow('No output stream');
});

it.each([
  { outputFiles: [REPORT], expectedUrls: { url: REPORT_URI }, success: true },
  {
    outputFiles: [REPORT, REPORT],
    expectedUrls: { urls: [REPORT_URI, REPORT_URI] },
    success: false,
  },
])(
  'shares $outputFiles.length files and returns $success',
  async ({ outputFiles, expectedUrls, success }) => {
    Share.open.mockResolvedValue({ success });
    expect(await documents.shareFiles(outputFiles)).toBe(success);
    expect(Share.open).toHaveBeenCalledWith({
      ...expectedUrls,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
);

it.each([
  ['android', 'Caption'],
  ['ios', undefined],
])(
  'shares files on %s with the message %s',
  async (platform, expectedMessage) => {
    Platform.OS = platform;
    Share.open.mockResolvedValue({ success: true });
    await documents.shareFiles([REPORT, REPORT], 'Caption');
    expect(Share.open.mock.calls[0][0].message).toBe(expectedMessage);
  },
);
