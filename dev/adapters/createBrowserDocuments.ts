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

async function downloadText(text: string) {
  downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt');
  return true;
}

async function downloadFiles(
  outputFiles: readonly OutputFile[],
  caption?: string,
) {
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
  return caption ? downloadText(caption) : true;
}

export async function copyPickedFile(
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
    async pickFiles({ kind, maxCount, outputDirectory, beforeCopy }) {
      const files = await chooseFiles({
        accept: kind === 'image' ? 'image/*' : '',
        multiple: maxCount > 1,
      });
      return Promise.all(
        files.map(async file => {
          await beforeCopy?.(file.size);
          return copyPickedFile(file, outputDirectory);
        }),
      );
    },
    saveFile: file => downloadFiles([file]),
    shareFiles: downloadFiles,
    shareText: downloadText,
  };
}
