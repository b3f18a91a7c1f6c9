import type { OAuthTokens } from '../../adapters/backup';
import type { KeyValueStore } from '../../adapters/platform';

const ACCOUNT_KEY = 'driveAccount';

export interface DriveAccount extends OAuthTokens {
  /** Empty until Drive has answered a first request. */
  email: string;
}

export async function loadDriveAccount(
  secrets: KeyValueStore,
): Promise<DriveAccount | null> {
  return JSON.parse((await secrets.getItem(ACCOUNT_KEY)) ?? 'null');
}

export function writeDriveAccount(
  secrets: KeyValueStore,
  account: DriveAccount,
): Promise<void> {
  return secrets.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** Does not revoke the grant: Google can delete the app folder, and the backup, along with it. */
export function deleteDriveAccount(secrets: KeyValueStore): Promise<void> {
  return secrets.removeItem(ACCOUNT_KEY);
}
