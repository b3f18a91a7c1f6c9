import type { HttpResponse } from '../../../adapters/backup';
import type { DriveArchive } from '../../../domain/backup/driveArchive';
import {
  DRIVE_FILE_FIELDS,
  parseDriveArchive,
} from '../../../domain/backup/driveArchive';
import { AppError, toAppError } from '../../../domain/errors';
import type { DriveClient } from './driveClient';
import { isRateLimited, isSessionEnded } from './driveErrors';

const RESUME_INCOMPLETE_STATUS = 308;
/** Each new session sends the whole file again, on a connection that the user may pay for. */
const MAX_SESSION_RESTART_COUNT = 2;

interface UploadOptions {
  path: string;
  sizeBytes: number;
  metadata: { mimeType: string };
  /** The session of a previous attempt. */
  sessionUrl: string | null;
  /** Receives each new session, and null when Drive has ended one. */
  onSessionChange(sessionUrl: string | null): Promise<void>;
  onProgress(sentBytes: number): void;
}

async function startSession(
  drive: DriveClient,
  { sizeBytes, metadata, onSessionChange }: UploadOptions,
): Promise<string> {
  const { headers } = await drive.sendWithRetries({
    method: 'POST',
    url: `${drive.apiUrl}/upload/drive/v3/files?uploadType=resumable&fields=${DRIVE_FILE_FIELDS}`,
    headers: {
      'Content-Type': 'application/json; charset=UTF-8',
      'X-Upload-Content-Type': metadata.mimeType,
      'X-Upload-Content-Length': String(sizeBytes),
    },
    body: JSON.stringify(metadata),
  });
  if (!headers.location) {
    throw new AppError(
      'driveRejectedRequest',
      'The response has no Location header',
    );
  }
  await onSessionChange(headers.location);
  return headers.location;
}

/** Sends the chunk at startOffset; with null, asks how much the session has stored. */
function sendChunk(
  drive: DriveClient,
  { path, sizeBytes, metadata, onProgress }: UploadOptions,
  url: string,
  startOffset: number | null,
): Promise<HttpResponse> {
  if (startOffset === null || startOffset >= sizeBytes) {
    return drive.sendRequest({
      method: 'PUT',
      url,
      headers: { 'Content-Range': `bytes */${sizeBytes}` },
    });
  }
  const endOffset = Math.min(startOffset + drive.chunkSizeBytes, sizeBytes);
  onProgress(startOffset);
  return drive.sendRequest({
    method: 'PUT',
    url,
    headers: {
      'Content-Type': metadata.mimeType,
      'Content-Range': `bytes ${startOffset}-${endOffset - 1}/${sizeBytes}`,
    },
    body: { path, startOffset, endOffset },
    onProgress: sentBytes => onProgress(startOffset + sentBytes),
  });
}

/** A response without a Range header means that nothing is stored. */
function readStoredBytes({ headers }: HttpResponse): number {
  return Number(/^bytes=0-(\d+)$/.exec(headers.range ?? '')?.[1] ?? -1) + 1;
}

async function sendRemainingChunks(
  drive: DriveClient,
  options: UploadOptions,
  sessionUrl: string,
  isNewSession: boolean,
): Promise<DriveArchive> {
  let storedBytes = 0;
  let isOffsetKnown = isNewSession;

  /** Resolves only when the upload has advanced, so only failures without progress use up retries. */
  async function advanceUpload(): Promise<HttpResponse> {
    await drive.confirmMeteredTransfer(options.sizeBytes - storedBytes);
    const startOffset = isOffsetKnown ? storedBytes : null;
    const response = await sendChunk(
      drive,
      options,
      sessionUrl,
      startOffset,
    ).catch(error => {
      // After any other failure, Drive may have stored a part of the chunk.
      isOffsetKnown &&= isRateLimited(error);
      throw error;
    });
    const previousBytes = storedBytes;
    storedBytes = readStoredBytes(response);
    isOffsetKnown = true;
    if (
      response.status !== RESUME_INCOMPLETE_STATUS ||
      storedBytes > previousBytes
    ) {
      return response;
    }
    if (startOffset === null) {
      return advanceUpload();
    }
    throw new AppError(
      'driveUnreachable',
      `Drive stored nothing at startOffset ${startOffset}`,
    );
  }

  let response: HttpResponse;
  do {
    response = await drive.runWithRetries(advanceUpload);
  } while (response.status === RESUME_INCOMPLETE_STATUS);
  return parseDriveArchive(JSON.parse(response.body));
}

/** Uploads a new file by Drive's resumable protocol. */
export async function uploadDriveFile(
  drive: DriveClient,
  options: UploadOptions,
): Promise<DriveArchive> {
  let previousSessionUrl = options.sessionUrl;
  for (let restartCount = 0; ; restartCount++) {
    const sessionUrl =
      previousSessionUrl ?? (await startSession(drive, options));
    try {
      return await sendRemainingChunks(
        drive,
        options,
        sessionUrl,
        previousSessionUrl === null,
      );
    } catch (error) {
      if (!isSessionEnded(error)) {
        throw error;
      }
      await options.onSessionChange(null);
      if (
        toAppError(error).code !== 'driveRejectedRequest' ||
        restartCount >= MAX_SESSION_RESTART_COUNT
      ) {
        throw error;
      }
      previousSessionUrl = null;
    }
  }
}
