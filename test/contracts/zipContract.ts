import { unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

const CONTENTS = {
  'manifest.json': Buffer.from('{"name":"વન નોંધ"}'),
  'data/empty.json': Buffer.alloc(0),
  'photos/a.jpg': randomBytes(600_000),
  'photos/nested/b.jpg': randomBytes(100),
  'photos-other/c.jpg': randomBytes(100),
};

function mapContents(contents, mapBytes) {
  return Object.fromEntries(
    Object.entries(contents).map(([path, bytes]) => [path, mapBytes(bytes)]),
  );
}

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');
const encodeZip = (contents, level) =>
  Buffer.from(
    zipSync(
      mapContents(contents, bytes => new Uint8Array(bytes)),
      { level },
    ),
  );

/** Writes bytes as an archive, and creates an empty output directory beside it. */
async function writeArchive(files, directory, bytes) {
  await files.writeBase64(`${directory}/a.zip`, encodeBase64(bytes));
  await files.createDirectory(`${directory}/output`);
  return [`${directory}/a.zip`, `${directory}/output`];
}

/** `test` is Playwright's or Jest's, adapted to pass zip, files and an empty directory. */
export function defineZipContract(test, expect) {
  test('stores the contents of a directory, readable by another library', async ({
    zip,
    files,
    directory,
  }) => {
    for (const [path, bytes] of Object.entries(CONTENTS)) {
      await files.createDirectory(
        `${directory}/source/${path}`.replace(/\/[^/]+$/, ''),
      );
      await files.writeBase64(
        `${directory}/source/${path}`,
        encodeBase64(bytes),
      );
    }
    await zip.createArchive(`${directory}/source`, `${directory}/a.zip`);

    const archive = Buffer.from(
      await files.readBase64(`${directory}/a.zip`),
      'base64',
    );
    const entries = unzipSync(new Uint8Array(archive), {
      filter: ({ name }) => !name.endsWith('/'),
    });
    expect(mapContents(entries, encodeBase64)).toEqual(
      mapContents(CONTENTS, encodeBase64),
    );
    expect(archive.includes(CONTENTS['photos/a.jpg'])).toBe(true);
    await expect(
      zip.createArchive(`${directory}/source`, `${directory}/a.zip`),
    ).rejects.toThrow('EEXIST');
  });

  test('lists the files of a deflated archive, and extracts the selected ones', async ({
    zip,
    files,
    directory,
  }) => {
    const [archivePath, output] = await writeArchive(
      files,
      directory,
      encodeZip({ 'photos/': [], ...CONTENTS }, 6),
    );
    expect(await zip.listEntries(archivePath)).toEqual(
      Object.entries(CONTENTS).map(([path, bytes]) => ({
        path,
        sizeBytes: bytes.length,
      })),
    );

    await files.writeText(
      `${output}/manifest.json`,
      'earlier and longer content'.repeat(3),
    );
    await zip.extractEntries(archivePath, ['manifest.json', 'photos'], output);
    expect((await files.listDirectory(output)).sort()).toEqual([
      'manifest.json',
      'photos',
    ]);
    for (const path of [
      'manifest.json',
      'photos/a.jpg',
      'photos/nested/b.jpg',
    ]) {
      expect(await files.readBase64(`${output}/${path}`)).toBe(
        encodeBase64(CONTENTS[path]),
      );
    }
    await expect(
      zip.extractEntries(archivePath, ['missing'], output),
    ).rejects.toBeDefined();
  });

  test('rejects a truncated archive', async ({ zip, files, directory }) => {
    const [archivePath] = await writeArchive(
      files,
      directory,
      encodeZip(CONTENTS, 0).subarray(0, 300),
    );
    await expect(zip.listEntries(archivePath)).rejects.toBeDefined();
  });

  test('rejects an entry with a wrong CRC, and still extracts the others', async ({
    zip,
    files,
    directory,
  }) => {
    const bytes = encodeZip(CONTENTS, 0);
    bytes[bytes.indexOf(CONTENTS['photos/a.jpg'])]++;
    const [archivePath, output] = await writeArchive(files, directory, bytes);
    await expect(
      zip.extractEntries(archivePath, ['photos'], output),
    ).rejects.toBeDefined();
    await zip.extractEntries(archivePath, ['photos/nested/b.jpg'], output);
    expect(await files.getFileSize(`${output}/photos/nested/b.jpg`)).toBe(100);
    await files.removePath(output);
  });

  test('lists but never extracts an entry outside the output directory', async ({
    zip,
    files,
    directory,
  }) => {
    const [archivePath, output] = await writeArchive(
      files,
      directory,
      encodeZip({ 'photos/../../outside': [1] }, 0),
    );
    expect(await zip.listEntries(archivePath)).toEqual([
      { path: 'photos/../../outside', sizeBytes: 1 },
    ]);
    await expect(
      zip.extractEntries(archivePath, ['photos'], output),
    ).rejects.toBeDefined();
    expect(await files.getFileSize(`${directory}/outside`)).toBeNull();
  });
}
