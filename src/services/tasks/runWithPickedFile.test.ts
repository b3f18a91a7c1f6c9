import { readdirSync, writeFileSync } from 'node:fs';
import { createNodeAdapters } from '../../../test/adapters/createNodeAdapters';
import { createRootDirectory } from '../../../test/support/openTestServices';
import { runWithPickedFile } from './runWithPickedFile';

let adapters, path;

function pickWithOptions(options) {
  return runWithPickedFile(adapters, {
    unreadableCode: 'archiveUnreadable',
    ...options,
  });
}

function assertSize(sizeBytes) {
  throw new Error(`sizeBytes is ${sizeBytes}`);
}

beforeEach(() => {
  const rootDirectory = createRootDirectory();
  adapters = createNodeAdapters(rootDirectory);
  path = `${rootDirectory}/picked.zip`;
  writeFileSync(path, Buffer.alloc(1000));
  adapters.documents.pickedPaths = [path];
});

it.each([
  ['the free space', {}, { code: 'backupNeedsStorage' }],
  ['the limit of the task', { assertSize }, { message: 'sizeBytes is 1000' }],
])(
  'refuses a file over %s before copying it',
  async (_limit, options, expectedError) => {
    const { files } = adapters;
    files.getFreeBytes = async () => 999;
    // The clean-up would hide a copy.
    files.removePath = async () => undefined;
    await expect(pickWithOptions(options)).rejects.toMatchObject(expectedError);
    const entries = readdirSync(files.cacheDirectory, {
      recursive: true,
      withFileTypes: true,
    });
    expect(entries.filter(entry => entry.isFile())).toEqual([]);
  },
);

it('applies the limit to the copy when the provider gave no size', async () => {
  adapters.documents.pickFiles = async () => [{ fileName: 'picked.zip', path }];
  await expect(pickWithOptions({ assertSize })).rejects.toThrow(
    'sizeBytes is 1000',
  );
});
