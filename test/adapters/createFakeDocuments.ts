import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { FileSystem } from '../../src/adapters/files';
import type {
  Documents,
  OutputFile,
  CopyOptions,
} from '../../src/adapters/platform';

/** Holds the content too, because the app may remove the file afterwards. */
export interface DeliveredFile extends OutputFile {
  fileName: string;
  content: Buffer;
}

export interface FakeDocuments extends Documents {
  /** What the user chooses in the picker. A missing file stands for a failed copy. */
  pickedPaths: string[];
  /** While true, the user cancels every dialog. */
  isCancelling: boolean;
  savedFiles: DeliveredFile[];
  sharedFiles: DeliveredFile[];
  sharedTexts: string[];
}

export async function copyPickedFile(
  files: FileSystem,
  sourcePath: string,
  { outputDirectory, beforeCopy }: CopyOptions,
) {
  await beforeCopy?.((await files.getFileSize(sourcePath)) ?? 0);
  const targetPath = `${outputDirectory}/${randomUUID()}`;
  const path = await files.copyFile(sourcePath, targetPath).then(
    () => targetPath,
    () => null,
  );
  return { fileName: basename(sourcePath), path };
}

export function createFakeDocuments(files: FileSystem): FakeDocuments {
  function deliverFiles(
    outputFiles: readonly OutputFile[],
    target: DeliveredFile[],
  ) {
    const deliveredFiles = outputFiles.map(file => {
      if (!file.path.startsWith(`${files.cacheDirectory}/`)) {
        throw new Error(
          `path must be below cacheDirectory, received ${file.path}`,
        );
      }
      return {
        ...file,
        fileName: basename(file.path),
        content: readFileSync(file.path),
      };
    });
    if (!documents.isCancelling) {
      target.push(...deliveredFiles);
    }
    return !documents.isCancelling;
  }

  const documents: FakeDocuments = {
    pickedPaths: [],
    isCancelling: false,
    savedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    pickFiles: options =>
      Promise.all(
        (documents.isCancelling ? [] : documents.pickedPaths)
          .slice(0, options.maxCount > 1 ? undefined : 1)
          .map(sourcePath => copyPickedFile(files, sourcePath, options)),
      ),
    saveFile: async file => deliverFiles([file], documents.savedFiles),
    shareFiles: async (outputFiles, caption) =>
      deliverFiles(outputFiles, documents.sharedFiles) &&
      (caption === undefined || documents.shareText(caption)),
    async shareText(text) {
      if (!documents.isCancelling) {
        documents.sharedTexts.push(text);
      }
      return !documents.isCancelling;
    },
  };
  return documents;
}
