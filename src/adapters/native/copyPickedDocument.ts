import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../files';
import { convertUriToPath, getBaseName } from '../paths';
import type { CopyOptions, PickedFile } from '../platform';
import { createFile } from './createNativeFileSystem';
import { moveTemporaryFile } from './moveTemporaryFile';

interface PickedDocument {
  uri: string;
  name?: string | null;
  size?: number | null;
}

/** The picker's keepLocalCopy would leave a failed copy in a directory that it does not report. */
function transferFile(files: FileSystem, uri: string, targetPath: string) {
  if (/^content:/i.test(uri)) {
    return createFile(targetPath, () => BlobUtil.fs.cp(uri, targetPath));
  }
  const path = convertUriToPath(uri);
  // On Android, a file outside the cache is no library's copy but the user's original.
  return Platform.OS === 'ios' || path.startsWith(`${files.cacheDirectory}/`)
    ? moveTemporaryFile(files, path, targetPath)
    : files.copyFile(path, targetPath);
}

/** The copy gets a generated name: the provider's name is untrusted and need not be unique. */
export async function copyPickedDocument(
  files: FileSystem,
  { uri, name, size }: PickedDocument,
  { outputDirectory, beforeCopy }: CopyOptions,
): Promise<PickedFile> {
  const targetPath = `${outputDirectory}/${generateUuid()}`;
  // iOS has made its copy before the picker returns.
  if (Platform.OS === 'android' && size) {
    await beforeCopy?.(size);
  }
  const path = await transferFile(files, uri, targetPath).then(
    () => targetPath,
    () => null,
  );
  return { fileName: name ?? getBaseName(uri), path };
}
