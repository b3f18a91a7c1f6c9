import type {
  Documents,
  OutputFile,
  PickedFile,
} from '../../src/adapters/platform';
import { chooseFiles } from './chooseFiles';
import { CACHE_DIRECTORY, getOpfsFile, writeOpfsFile } from './opfs';

const DOWNLOAD_URL_LIFETIME_MS = 300_000;

function downloadBlob(blob: Blob, fileName: string) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

async function downloadFiles(outputFiles: readonly OutputFile[]) {
  for (const { path, mimeType } of outputFiles) {
    if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
      throw new Error(`path must be below cacheDirectory, received ${path}`);
    }
    const file = await getOpfsFile(path);
    // A copy, because the caller may remove path while the download is still reading.
    const copy = new Response(file.stream(), {
      headers: { 'Content-Type': mimeType },
    });
    downloadBlob(await copy.blob(), file.name);
  }
  return true;
}

async function copyPickedFile(
  file: File,
  outputDirectory: string,
): Promise<PickedFile> {
  const path = `${outputDirectory}/${crypto.randomUUID()}`;
  try {
    await writeOpfsFile(path, file);
    return { fileName: file.name, path };
  } catch {
    return { fileName: file.name, path: null };
  }
}

export function createBrowserDocuments(): Documents {
  return {
    async pickFiles({ kind, allowsMultiple, outputDirectory }) {
      const files = await chooseFiles({
        accept: kind === 'image' ? 'image/*' : '',
        multiple: allowsMultiple,
      });
      return Promise.all(
        files.map(file => copyPickedFile(file, outputDirectory)),
      );
    },
    saveFile: file => downloadFiles([file]),
    shareFiles: downloadFiles,
    shareText: async text =>
      downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt'),
  };
}
