import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { createContentUri } from './fakeFileLibraries';

/** The file that the user chooses in either dialog. On iOS a picked one is the system's copy. */
export const fakeDialog = { path: '' };

export const types = { allFiles: '*/*', images: 'image/*' };

export { pickDocuments as pick };

async function pickDocuments() {
  const { path } = fakeDialog;
  const uri =
    Platform.OS === 'android'
      ? createContentUri(path)
      : pathToFileURL(path).href;
  return [{ uri, name: basename(path), size: fs.statSync(path).size }];
}

/** Follows FileOperations.kt on Android 10 and later, where mode `w` does not truncate. */
export async function saveDocuments({ sourceUris }) {
  const { path } = fakeDialog;
  fs.writeFileSync(path, fs.readFileSync(fileURLToPath(sourceUris[0])), {
    flag: fs.existsSync(path) ? 'r+' : 'w',
  });
  return [{ uri: createContentUri(path), name: basename(path), error: null }];
}
