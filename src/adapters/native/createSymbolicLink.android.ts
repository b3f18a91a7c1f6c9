import { FileSystem } from 'react-native-file-access';

/** Returns whether linkPath was created. The library rejects on Android 7. */
export function createSymbolicLink(
  sourcePath: string,
  linkPath: string,
): Promise<boolean> {
  return FileSystem.symlink(sourcePath, linkPath).then(
    () => true,
    () => false,
  );
}
