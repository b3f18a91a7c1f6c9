import {
  keepLocalCopy,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../files';
import { convertUriToPath, getBaseName, getParentDirectory } from '../paths';
import type { PickedFile } from '../platform';

/** The copy gets a generated name: the provider's name is untrusted and need not be unique. */
export async function copyPickedDocument(
  files: FileSystem,
  { uri, name }: DocumentPickerResponse,
  outputDirectory: string,
): Promise<PickedFile> {
  const fileName = name ?? getBaseName(uri);
  const copyName = generateUuid();
  // keepLocalCopy reports a failed copy in its result, and writes into a new directory.
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: copyName }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    return { fileName, path: null };
  }
  const copyPath = convertUriToPath(result.localUri);
  const path = `${outputDirectory}/${copyName}`;
  try {
    await files.moveFile(copyPath, path);
    return { fileName, path };
  } catch {
    return { fileName, path: null };
  } finally {
    await files.removePath(getParentDirectory(copyPath));
  }
}
