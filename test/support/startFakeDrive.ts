import { randomUUID } from 'node:crypto';
import { createTestLogin } from '../../dev/adapters/backup/createTestLogin';
import { createFakeDrive } from '../../dev/fakeDrive/createFakeDrive';
import {
  CHUNK_UNIT_BYTES,
  FAKE_DRIVE_PATH,
} from '../../dev/fakeDrive/protocol';
import type { BackupAdapters } from '../../src/adapters/backup';
import { startLoopbackServer } from './startLoopbackServer';

export function createTestEndpoint(
  { http }: BackupAdapters,
  apiUrl: string,
  accountName: string,
) {
  return {
    apiUrl,
    oauth: createTestLogin(http, apiUrl, () => accountName),
    stallTimeoutMs: 60_000,
    retryDelayMs: 0,
    chunkSizeBytes: CHUNK_UNIT_BYTES,
  };
}

export async function startFakeDrive() {
  const drive = createFakeDrive();
  const { origin, stopServer } = await startLoopbackServer(drive.handleRequest);
  const apiUrl = origin + FAKE_DRIVE_PATH;
  return {
    apiUrl,
    createAccount: () => drive.getAccount(randomUUID()),
    /** Makes the sign-in of adapters lead to account. */
    connectAdapters(
      adapters: BackupAdapters,
      account: ReturnType<typeof drive.getAccount>,
      endpointOverrides = {},
    ) {
      adapters.getDriveEndpoint = () => ({
        ...createTestEndpoint(adapters, apiUrl, account.name),
        ...(account.mode === 'stall' && { stallTimeoutMs: 100 }),
        ...endpointOverrides,
      });
    },
    async stopServer() {
      await stopServer();
      drive.removeStorage();
    },
  };
}
