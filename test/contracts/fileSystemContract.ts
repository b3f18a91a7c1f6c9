import { createHash, randomBytes } from 'node:crypto';

const TEXT = 'વન નોંધ 🌳\r\n"quoted"';
const BYTES = randomBytes(1024 * 1024 + 7);

/** `test` is Playwright's or Jest's, adapted to pass files and an empty directory. */
export function defineFileSystemContract(test, expect) {
  test('round-trips UTF-8 text', async ({ files, directory }) => {
    await files.writeText(`${directory}/a`, TEXT);
    expect(await files.readText(`${directory}/a`)).toBe(TEXT);
    expect(await files.getFileSize(`${directory}/a`)).toBe(
      Buffer.byteLength(TEXT),
    );
  });

  for (const bytes of [BYTES, Buffer.alloc(0)]) {
    test(`reads, truncates and hashes ${bytes.length} bytes`, async ({
      files,
      directory,
    }) => {
      const path = `${directory}/a`;
      await files.writeBase64(path, bytes.toString('base64'));
      for (const maxBytes of [undefined, 1, 4096, BYTES.length + 1]) {
        expect(await files.readBase64(path, maxBytes)).toBe(
          bytes.subarray(0, maxBytes).toString('base64'),
        );
      }
      for (const algorithm of ['md5', 'sha256']) {
        expect(await files.hashFile(path, algorithm)).toBe(
          createHash(algorithm).update(bytes).digest('hex'),
        );
      }
    });
  }

  test('appends text and bytes', async ({ files, directory }) => {
    const path = `${directory}/a`;
    await files.writeText(path, '');
    await files.appendToFile(path, TEXT, 'utf8');
    await files.appendToFile(path, 'UEs=', 'base64');
    expect(await files.readText(path)).toBe(`${TEXT}PK`);
  });

  test('copies and moves a file whose name has URI characters', async ({
    files,
    directory,
  }) => {
    const fileName = 'અહેવાલ #1 100%20?';
    const path = `${directory}/${fileName}`;
    await files.writeText(path, TEXT);
    await files.copyFile(path, `${path}.copy`);
    await files.moveFile(`${path}.copy`, `${path}.moved`);
    expect((await files.listDirectory(directory)).sort()).toEqual([
      fileName,
      `${fileName}.moved`,
    ]);
    expect(await files.readText(`${path}.moved`)).toBe(TEXT);
  });

  for (const [description, targetName] of [
    ['an existing target', 'target'],
    ['a missing parent directory', 'missing/target'],
  ]) {
    test(`rejects ${description} and changes nothing`, async ({
      files,
      directory,
    }) => {
      const sourcePath = `${directory}/source`;
      const targetPath = `${directory}/${targetName}`;
      await files.writeText(sourcePath, 'new');
      await files.writeText(`${directory}/target`, TEXT);
      await expect(files.writeText(targetPath, 'new')).rejects.toThrow();
      await expect(files.writeBase64(targetPath, 'AAAA')).rejects.toThrow();
      await expect(files.copyFile(sourcePath, targetPath)).rejects.toThrow();
      await expect(files.linkFile(sourcePath, targetPath)).rejects.toThrow();
      await expect(files.moveFile(sourcePath, targetPath)).rejects.toThrow();
      expect(await files.readText(`${directory}/target`)).toBe(TEXT);
      expect((await files.listDirectory(directory)).sort()).toEqual([
        'source',
        'target',
      ]);
    });
  }

  test('handles a missing path', async ({ files, directory }) => {
    const path = `${directory}/missing/a`;
    expect(await files.getFileSize(path)).toBeNull();
    expect(await files.listDirectory(path)).toEqual([]);
    await files.removePath(path);
    await expect(files.readText(path)).rejects.toThrow();
    await expect(files.readBase64(path, 1)).rejects.toThrow();
    await expect(files.hashFile(path, 'md5')).rejects.toThrow();
    await expect(files.copyFile(path, `${directory}/b`)).rejects.toThrow();
    await expect(files.moveFile(path, `${directory}/b`)).rejects.toThrow();
    expect(await files.listDirectory(directory)).toEqual([]);
  });

  test('keeps a file when the directory of its link is removed', async ({
    files,
    directory,
  }) => {
    await files.createDirectory(`${directory}/links`);
    await files.writeText(`${directory}/a`, TEXT);
    await files.linkFile(`${directory}/a`, `${directory}/links/a`);
    expect(await files.readText(`${directory}/links/a`)).toBe(TEXT);
    await files.removePath(`${directory}/links`);
    expect(await files.readText(`${directory}/a`)).toBe(TEXT);
  });

  test('creates and removes a directory tree', async ({ files, directory }) => {
    await files.createDirectory(`${directory}/a/b`);
    await files.writeText(`${directory}/a/b/c`, TEXT);
    await files.createDirectory(`${directory}/a/b`);
    expect(await files.listDirectory(`${directory}/a`)).toEqual(['b']);
    expect(await files.listDirectory(`${directory}/a/b`)).toEqual(['c']);
    await files.removePath(`${directory}/a`);
    expect(await files.listDirectory(directory)).toEqual([]);
  });

  test('reports free space', async ({ files }) => {
    expect(await files.getFreeBytes()).toBeGreaterThan(BYTES.length);
  });
}
