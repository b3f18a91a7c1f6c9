import { FileSystem } from 'react-native-file-access';

/** react-native-fs and blob-util include the blocks that Android reserves for the system. */
export async function readFreeBytes(): Promise<number> {
  return (await FileSystem.df()).internal_free;
}
