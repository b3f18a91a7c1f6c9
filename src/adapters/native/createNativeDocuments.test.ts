import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createNativeDocuments } from './createNativeDocuments';

jest.mock('uuid', () => ({ v4: () => 'uuid' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*', images: 'image/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICK_OPTIONS = {
  kind: 'image',
  allowsMultiple: true,
  outputDirectory: '/output',
};
const REPORT = { path: '/cache/વન #1.pdf', mimeType: 'application/pdf' };
const REPORT_URI = 'file:///cache/%E0%AA%B5%E0%AA%A8%20%231.pdf';

const files = { moveFile: jest.fn(), removePath: jest.fn() };
const documents = createNativeDocuments(files);

beforeEach(() => jest.resetAllMocks());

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

it('moves each copy into outputDirectory, and reports a failed copy as a null path', async () => {
  pick.mockResolvedValue([
    { uri: 'content://provider/1', name: null },
    { uri: 'content://provider/2', name: '../b.jpg' },
  ]);
  keepLocalCopy
    .mockResolvedValueOnce([
      { status: 'error', copyError: 'No data was copied' },
    ])
    .mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///cache/a%20b/uuid' },
    ]);
  expect(await documents.pickFiles(PICK_OPTIONS)).toEqual([
    { fileName: '1', path: null },
    { fileName: '../b.jpg', path: '/output/uuid' },
  ]);
  expect(files.moveFile.mock.calls).toEqual([
    ['/cache/a b/uuid', '/output/uuid'],
  ]);
  expect(files.removePath.mock.calls).toEqual([['/cache/a b']]);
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
