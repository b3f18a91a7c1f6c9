import { randomUUID } from 'node:crypto';
import { createTestLogin } from '../../dev/adapters/backup/createTestLogin';
import { createFakeDrive } from '../../dev/fakeDrive/createFakeDrive';
import {
  CHUNK_UNIT_BYTES,
  FAKE_DRIVE_PATH,
} from '../../dev/fakeDrive/protocol';
import type { BackupAdapters } from '../../src/adapters/backup';
import { startLoopbackServer } from './startLoopbackServer';

export async function startFakeDrive() {
  const drive = createFakeDrive();
  const { origin, stopServer } = await startLoopbackServer(drive.handleRequest);
  const apiUrl = origin + FAKE_DRIVE_PATH;
  return {
    createAccount: () => drive.getAccount(randomUUID()),
    /** Makes the sign-in of adapters lead to account. */
    connectAdapters(
      adapters: BackupAdapters,
      account: ReturnType<typeof drive.getAccount>,
      endpointOverrides = {},
    ) {
      adapters.getDriveEndpoint = () => ({
        apiUrl,
        oauth: createTestLogin(adapters.http, apiUrl, () => account.name),
        stallTimeoutMs: account.mode === 'stall' ? 100 : 60_000,
        retryDelayMs: 0,
        chunkSizeBytes: CHUNK_UNIT_BYTES,
        ...endpointOverrides,
      });
    },
    async stopServer() {
      await stopServer();
      drive.removeStorage();
    },
  };
}
