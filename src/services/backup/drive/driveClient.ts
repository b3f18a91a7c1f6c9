import type { Adapters } from '../../../adapters';
import type { DriveEndpoint, HttpRequest } from '../../../adapters/backup';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { AppError, toAppError } from '../../../domain/errors';
import {
  deleteDriveAccount,
  loadDriveAccount,
  writeDriveAccount,
  type DriveAccount,
} from '../../../repositories/backup/driveAccountRepository';
import { requestAnswer } from '../backupTask';
import { createResponseError } from './driveErrors';
import { retryWithBackoff } from './retryWithBackoff';
import { runWithStallTimeout } from './runWithStallTimeout';

export type DriveClient = Awaited<ReturnType<typeof connectToDrive>>;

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
) {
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

  return async function sendRequest(request: HttpRequest) {
    let response = await sendOnce(request);
    if (response.status === 401 && (await refreshAccount())) {
      response = await sendOnce(request);
    }
    if (response.status < 400) {
      return response;
    }
    const error = createResponseError(request, response);
    if (error.code === 'driveRefused') {
      // The next attempt then opens the sign-in page.
      await deleteDriveAccount(secrets);
    }
    throw error;
  };
}

/** Checks the connection, signs in when needed, and returns a client that task can cancel. */
export async function connectToDrive(adapters: Adapters, task: BackupTask) {
  const { signal, onProgress } = task;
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
  const runWithRetries = <Result>(operation: () => Promise<Result>) =>
    retryWithBackoff(retryDelayMs, signal, operation);
  const sendWithRetries = (request: HttpRequest) =>
    runWithRetries(() => sendRequest(request));
  if (!account.email) {
    const url = `${apiUrl}/drive/v3/about?fields=user(emailAddress)`;
    const { body } = await sendWithRetries({ method: 'GET', url });
    account.email = JSON.parse(body).user?.emailAddress ?? '';
    await writeDriveAccount(adapters.secrets, account);
  }
  let isMeteredAllowed = false;
  return {
    apiUrl,
    chunkSizeBytes,
    accountEmail: account.email,
    /** Sends one authorized request, and rejects with an AppError for a status of 400 or more. */
    sendRequest,
    /** Repeats operation after a broken connection, a timeout or a rate limit. */
    runWithRetries,
    sendWithRetries,
    /** Asks once before the first byte on mobile data. The network can change, so each chunk calls it. */
    async confirmMeteredTransfer(sizeBytes: number) {
      if (
        !isMeteredAllowed &&
        (await adapters.connectivity.getState()).isMetered
      ) {
        await requestAnswer(task, { kind: 'mobileData', sizeBytes });
        isMeteredAllowed = true;
      }
    },
  };
}
