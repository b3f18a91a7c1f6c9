import { getOpfsFile } from '../opfs';

/** Returns a function that gives one object URL for each version of a file. */
export function createImageUriCache(): (path: string) => Promise<string> {
  const urisByVersion = new Map<string, string>();
  return async path => {
    // The File is backed by the disk, so its URL holds no pixels in memory.
    const file = await getOpfsFile(path);
    const version = `${path}:${file.size}:${file.lastModified}`;
    const uri = urisByVersion.get(version) ?? URL.createObjectURL(file);
    urisByVersion.set(version, uri);
    return uri;
  };
}
