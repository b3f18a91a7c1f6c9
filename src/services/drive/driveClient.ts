import type { Adapters } from '../../adapters';
import type {
  DriveEndpoint,
  HttpRequest,
  HttpResponse,
} from '../../adapters/backup';
import type { BackupTask } from '../../domain/backup/backupTask';
import { AppError, toAppError } from '../../domain/errors';
import {
  deleteDriveAccount,
  loadDriveAccount,
  writeDriveAccount,
  type DriveAccount,
} from '../../repositories/driveAccountRepository';
import { createResponseError } from './driveErrors';
import { retryWithBackoff } from './retryWithBackoff';
import { runWithStallTimeout } from './runWithStallTimeout';

export interface DriveClient extends Pick<
  DriveEndpoint,
  'apiUrl' | 'chunkSizeBytes'
> {
  accountEmail: string;
  /** Sends one authorized request, and rejects with an AppError for a status of 400 or more. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Repeats operation after a broken connection, a timeout or a rate limit. */
  runWithRetries<Result>(operation: () => Promise<Result>): Promise<Result>;
}

async function signInToDrive(
  { secrets }: Adapters,
  { oauth }: DriveEndpoint,
): Promise<DriveAccount> {
  const tokens = await oauth.requestTokens().catch(error => {
    throw toAppError(error, 'driveSignInFailed');
  });
  if (!tokens) {
    throw new AppError('driveRefused', 'The Drive scope was not granted');
  }
  const account = { ...tokens, email: '' };
  await writeDriveAccount(secrets, account);
  return account;
}

/** Returns the sendRequest of a DriveClient. It updates account when it refreshes the tokens. */
function createAuthorizedSender(
  { http, secrets }: Adapters,
  { oauth, stallTimeoutMs }: DriveEndpoint,
  account: DriveAccount,
  signal?: AbortSignal,
): DriveClient['sendRequest'] {
  const sendOnce = (request: HttpRequest) =>
    runWithStallTimeout(
      stallTimeoutMs,
      signal,
      (requestSignal, reportActivity) =>
        http.sendRequest({
          ...request,
          headers: {
            ...request.headers,
            Authorization: `Bearer ${account.accessToken}`,
          },
          signal: requestSignal,
          onProgress(transferredBytes) {
            reportActivity();
            request.onProgress?.(transferredBytes);
          },
        }),
    );

  async function refreshAccount(): Promise<boolean> {
    const tokens =
      account.refreshToken &&
      (await runWithStallTimeout(stallTimeoutMs, signal, () =>
        oauth.refreshTokens(account.refreshToken),
      ));
    if (tokens) {
      await writeDriveAccount(secrets, Object.assign(account, tokens));
    }
    return Boolean(tokens);
  }

  return async function sendRequest(request) {
    let response = await sendOnce(request);
    if (response.status === 401 && (await refreshAccount())) {
      response = await sendOnce(request);
    }
    if (response.status < 400) {
      return response;
    }
    const error = createResponseError(response);
    if (error.code === 'driveRefused') {
      // The next attempt then opens the sign-in page.
      await deleteDriveAccount(secrets);
    }
    throw error;
  };
}

/** Checks the connection, signs in when needed, and returns a client that task can cancel. */
export async function connectToDrive(
  adapters: Adapters,
  { signal, onProgress }: BackupTask,
): Promise<DriveClient> {
  const endpoint = adapters.getDriveEndpoint();
  if (!endpoint) {
    throw new AppError(
      'driveNotConfigured',
      'The build has no OAuth client id',
    );
  }
  if ((await adapters.connectivity.getState()).isOffline) {
    throw new AppError('driveOffline', 'The phone has no network connection');
  }
  onProgress?.({ phase: 'connecting', fraction: 0 });
  const { apiUrl, chunkSizeBytes, retryDelayMs } = endpoint;
  const account =
    (await loadDriveAccount(adapters.secrets)) ??
    (await signInToDrive(adapters, endpoint));
  const sendRequest = createAuthorizedSender(
    adapters,
    endpoint,
    account,
    signal,
  );
  const runWithRetries: DriveClient['runWithRetries'] = operation =>
    retryWithBackoff(retryDelayMs, signal, operation);
  if (!account.email) {
    const { body } = await runWithRetries(() =>
      sendRequest({
        method: 'GET',
        url: `${apiUrl}/drive/v3/about?fields=user(emailAddress)`,
      }),
    );
    account.email = JSON.parse(body).user?.emailAddress ?? '';
    await writeDriveAccount(adapters.secrets, account);
  }
  return {
    apiUrl,
    chunkSizeBytes,
    accountEmail: account.email,
    sendRequest,
    runWithRetries,
  };
}
