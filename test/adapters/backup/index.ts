import { createFetchHttp } from '../../../dev/adapters/backup/createFetchHttp';
import { createStreamingZip } from '../../../dev/adapters/backup/createStreamingZip';
import type { BackupAdapters } from '../../../src/adapters/backup';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { createMemoryStore } from '../createMemoryStore';
import { nodeBinaryFiles } from './nodeBinaryFiles';

/** Drive is not set up until a fake Drive's connectAdapters is called. */
export function createNodeBackupAdapters({
  files,
}: Pick<PlatformAdapters, 'files'>): BackupAdapters {
  return {
    zip: createStreamingZip(files, nodeBinaryFiles),
    http: createFetchHttp(nodeBinaryFiles),
    secrets: createMemoryStore(),
    getDriveEndpoint: () => null,
  };
}
