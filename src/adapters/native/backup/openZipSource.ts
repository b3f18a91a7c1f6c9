import { exists, moveFile } from 'react-native-fs';
import type { FileSystem } from '../../files';
import { getParentDirectory } from '../../paths';
import { createSymbolicLink } from '../createSymbolicLink';

/**
 * On Android the zip library adds a subdirectory in one call, which ignores a cancellation. So it
 * reads through a symbolic link, which revokePath renames to stop it at the next file. Never unlink
 * the link: both file libraries would delete the files behind it.
 */
export async function openZipSource(
  { dataDirectory }: FileSystem,
  sourceDirectory: string,
) {
  const linkPath = `${getParentDirectory(dataDirectory)}/zip-source`;
  const isLinked =
    sourceDirectory.startsWith(`${dataDirectory}/`) &&
    ((await exists(linkPath)) ||
      // Without a link, Android finishes the subdirectory. iOS checks for a cancellation itself.
      (await createSymbolicLink(dataDirectory, linkPath)));
  return isLinked
    ? {
        path: linkPath + sourceDirectory.slice(dataDirectory.length),
        revokePath: () => moveFile(linkPath, `${linkPath}-revoked`),
      }
    : { path: sourceDirectory };
}
