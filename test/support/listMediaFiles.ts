import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the paths of all photos, thumbnails and temporary files of services, sorted. */
export function listMediaFiles({ rootDirectory }) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .filter(path => /\/(stores|cache)\//.test(path.slice(rootDirectory.length)))
    .sort();
}
