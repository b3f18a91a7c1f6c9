import type { BackupAdapters, Http } from '../../../src/adapters/backup';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { getSimulation } from '../../controls/simulation';
import {
  CHUNK_UNIT_BYTES,
  FAKE_DRIVE_PATH,
  MODE_HEADER,
} from '../../fakeDrive/protocol';
import { createLocalStorageStore } from '../createLocalStorageStore';
import { createFetchHttp } from './createFetchHttp';
import { createStreamingZip } from './createStreamingZip';
import { createTestLogin } from './createTestLogin';
import { opfsBinaryFiles } from './opfsBinaryFiles';

const ACCOUNT_LIFETIME_SECONDS = 365 * 24 * 60 * 60;

/** A cookie gives each browser profile its own account, which survives wiping the app. */
function getAccountName(): string {
  const accountName =
    /\bfakeDriveAccount=([\w-]+)/.exec(document.cookie)?.[1] ??
    `tester-${crypto.randomUUID().slice(0, 8)}`;
  document.cookie = `fakeDriveAccount=${accountName}; path=/; max-age=${ACCOUNT_LIFETIME_SECONDS}`;
  return accountName;
}

export async function createBrowserBackupAdapters({
  files,
  connectivity,
}: PlatformAdapters): Promise<BackupAdapters> {
  const apiUrl = location.origin + FAKE_DRIVE_PATH;
  const fetchHttp = createFetchHttp(opfsBinaryFiles);
  const http: Http = {
    async sendRequest(request) {
      if ((await connectivity.getState()).isOffline) {
        throw new Error('The network is unreachable in airplane mode');
      }
      return fetchHttp.sendRequest({
        ...request,
        headers: {
          ...request.headers,
          [MODE_HEADER]: getSimulation().driveMode,
        },
      });
    },
  };
  return {
    http,
    zip: createStreamingZip(files, opfsBinaryFiles),
    secrets: createLocalStorageStore('secrets'),
    getDriveEndpoint() {
      const { driveMode } = getSimulation();
      return driveMode === 'notConfigured'
        ? null
        : {
            apiUrl,
            oauth: createTestLogin(http, apiUrl, getAccountName),
            // A simulated stall shows its error soon, and a busy computer never causes one.
            stallTimeoutMs: driveMode === 'stall' ? 3000 : 60_000,
            retryDelayMs: 50,
            chunkSizeBytes: 16 * CHUNK_UNIT_BYTES,
          };
    },
  };
}
