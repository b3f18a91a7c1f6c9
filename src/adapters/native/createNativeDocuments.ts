import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileSystem } from '../files';
import { convertPathToUri, getBaseName } from '../paths';
import type { Documents } from '../platform';
import { copyPickedDocument } from './copyPickedDocument';
import { shareFiles, shareText } from './shareSheet';

/** Resolves to null when the user cancels dialog. */
async function ignoreCancel<Result>(
  dialog: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createNativeDocuments(files: FileSystem): Documents {
  return {
    async pickFiles({ kind, allowsMultiple, outputDirectory }) {
      const documents = await ignoreCancel(
        pick({
          // Only open mode can keep a photo's GPS tags on Android. On iOS it would make
          // keepLocalCopy move the user's original.
          ...(Platform.OS === 'android'
            ? { mode: 'open' }
            : { mode: 'import' }),
          type: kind === 'image' ? types.images : types.allFiles,
          allowMultiSelection: allowsMultiple,
        }),
      );
      const pickedFiles = [];
      for (const document of documents ?? []) {
        pickedFiles.push(
          await copyPickedDocument(files, document, outputDirectory),
        );
      }
      return pickedFiles;
    },
    async saveFile({ path, mimeType }) {
      const results = await ignoreCancel(
        saveDocuments({
          sourceUris: [convertPathToUri(path)],
          fileName: getBaseName(path),
          mimeType,
          // Without this, iOS moves the source.
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(results[0].error);
      }
      return results !== null;
    },
    shareFiles: outputFiles => shareFiles(outputFiles),
    shareText: text => shareText(text),
  };
}
