import type { BackupAdapters } from '../../backup';
import type { PlatformAdapters } from '../../platform';
import { getGoogleDriveEndpoint } from './googleDriveEndpoint';
import { readSecret, removeSecret, writeSecret } from './keychainSecrets';
import { sendNativeRequest } from './nativeHttp';
import { createZipFile, extractZipEntries, listZipEntries } from './nativeZip';

/** Each method names its module only when called, so start-up loads none of these libraries. */
export function createNativeBackupAdapters({
  files,
}: Pick<PlatformAdapters, 'files'>): BackupAdapters {
  return {
    zip: {
      createArchive: (...parameters) => createZipFile(files, ...parameters),
      listEntries: archivePath => listZipEntries(archivePath),
      extractEntries: (...parameters) => extractZipEntries(...parameters),
    },
    http: { sendRequest: request => sendNativeRequest(files, request) },
    secrets: {
      getItem: key => readSecret(key),
      setItem: (key, value) => writeSecret(key, value),
      removeItem: key => removeSecret(key),
    },
    getDriveEndpoint: () => getGoogleDriveEndpoint(),
  };
}
