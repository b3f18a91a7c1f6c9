import type { FileSystem } from '../../src/adapters/files';
import type { IncomingFiles } from '../../src/adapters/platform';
import { copyPickedFile } from './createFakeDocuments';

/** The URI of a file is its path. One that is opened before the app subscribes stands for a cold start. */
export function createFakeIncomingFiles(
  files: FileSystem,
): IncomingFiles & { openWithApp(uri: string): void } {
  let initialUri: string | undefined;
  let currentListener: ((uri: string) => void) | undefined;
  return {
    subscribe(listener) {
      currentListener = listener;
      Promise.resolve(initialUri).then(uri => uri && listener(uri));
      initialUri = undefined;
      return () => (currentListener = undefined);
    },
    copyFile: (uri, options) => copyPickedFile(files, uri, options),
    openWithApp(uri) {
      initialUri = currentListener ? undefined : uri;
      currentListener?.(uri);
    },
  };
}
