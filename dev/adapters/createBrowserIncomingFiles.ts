import type { IncomingFiles } from '../../src/adapters/platform';
import { copyPickedFile } from './createBrowserDocuments';

export interface BrowserIncomingFiles extends IncomingFiles {
  /** Stands for "Open with" in another app, on a file or a `geo:` link. */
  openWithApp(item: File | string): void;
}

export function createBrowserIncomingFiles(): BrowserIncomingFiles {
  const listeners = new Set<(uri: string) => void>();
  const filesByUri = new Map<string, File>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async copyFile(uri, { outputDirectory, beforeCopy }) {
      const file = filesByUri.get(uri);
      if (!file) {
        return { fileName: '', path: null };
      }
      await beforeCopy?.(file.size);
      return copyPickedFile(file, outputDirectory);
    },
    openWithApp(item) {
      const isLink = typeof item === 'string';
      const uri = isLink ? item : `content://chat/${crypto.randomUUID()}`;
      if (!isLink) {
        filesByUri.set(uri, item);
      }
      listeners.forEach(listener => listener(uri));
    },
  };
}
