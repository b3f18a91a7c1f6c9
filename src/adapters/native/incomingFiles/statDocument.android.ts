import { FileSystem } from 'react-native-file-access';

/** Asks the provider for the name and size, which it need not give. blob-util's stat would copy the file. */
export async function statDocument(uri: string) {
  const stat = await FileSystem.stat(uri).catch(() => null);
  return { name: stat?.filename, size: stat?.size };
}
