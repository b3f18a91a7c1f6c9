import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../files';
import { convertPathToUri, getBaseName } from '../paths';
import type { Documents } from '../platform';
import { copyPickedDocument } from './copyPickedDocument';
import { escapeCopyPath, readBase64Range } from './createNativeFileSystem';
import { shareFiles, shareText } from './shareSheet';

function ignoreCancel(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/**
 * From Android 10 the picker overwrites without truncating, and a zip or PDF is read from its end.
 * react-native-fs truncates, but in a mode that some providers refuse, so it runs only when needed.
 */
async function truncateSavedDocument(
  files: FileSystem,
  sourcePath: string,
  targetUri: string,
) {
  const sizeBytes = (await files.getFileSize(sourcePath)) ?? 0;
  // A cloud provider may not be able to read a document that it has just created.
  const nextByte = await readBase64Range(
    targetUri,
    sizeBytes,
    sizeBytes + 1,
  ).catch(() => '');
  if (nextByte) {
    await RNFS.copyFile(escapeCopyPath(sourcePath), targetUri);
  }
}

export function createNativeDocuments(files: FileSystem): Documents {
  return {
    async pickFiles({ kind, maxCount, ...copyOptions }) {
      const documents = await pick({
        // Only open mode can keep a photo's GPS tags on Android. On iOS it would make
        // copyPickedDocument move the user's original.
        ...(Platform.OS === 'android' ? { mode: 'open' } : { mode: 'import' }),
        type: kind === 'image' ? types.images : types.allFiles,
        allowMultiSelection: maxCount > 1,
      }).catch(ignoreCancel);
      const pickedFiles = [];
      for (const document of documents ?? []) {
        pickedFiles.push(
          await copyPickedDocument(files, document, copyOptions),
        );
      }
      return pickedFiles;
    },
    async saveFile({ path, mimeType }) {
      const results = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: getBaseName(path),
        mimeType,
        // Without this, iOS moves the source.
        copy: true,
      }).catch(ignoreCancel);
      if (!results) {
        return false;
      }
      const [{ uri, error }] = results;
      if (error) {
        throw new Error(error);
      }
      if (Platform.OS === 'android') {
        await truncateSavedDocument(files, path, uri);
      }
      return true;
    },
    shareFiles: (outputFiles, caption) => shareFiles(outputFiles, caption),
    shareText: text => shareText(text),
  };
}
