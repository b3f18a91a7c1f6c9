import { createHash, randomUUID } from 'node:crypto';
import { appendFileSync, createReadStream, rmSync, statSync } from 'node:fs';
import {
  isFaultDue,
  type FakeAccount,
  type FileMetadata,
  type StoredFile,
  type UploadSession,
} from './account';
import { selectFields, sendError, sendJson, type Exchange } from './exchange';
import { CHUNK_UNIT_BYTES } from './protocol';

/** Drive's limit for the key and value of one property together. */
const MAX_PROPERTY_BYTES = 124;

/** Adds the file at path to account's app folder. */
export async function storeFile(
  account: FakeAccount,
  path: string,
  metadata: FileMetadata,
): Promise<StoredFile> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(path)) {
    hash.update(chunk);
  }
  const resource = {
    ...metadata,
    id: randomUUID(),
    size: String(statSync(path).size),
    md5Checksum: hash.digest('hex'),
    createdTime: new Date().toISOString(),
  };
  const file = { path, resource };
  account.files.set(resource.id, file);
  return file;
}

export function startUploadSession(
  exchange: Exchange,
  storageDirectory: string,
): void {
  const { request, response, url, body, account } = exchange;
  const metadata: FileMetadata = JSON.parse(body.toString());
  const hasInvalidProperty = Object.entries(metadata.appProperties ?? {}).some(
    ([key, value]) =>
      typeof value !== 'string' ||
      Buffer.byteLength(key + value) > MAX_PROPERTY_BYTES,
  );
  if (
    url.searchParams.get('uploadType') !== 'resumable' ||
    hasInvalidProperty
  ) {
    return sendError(exchange, 400, 'badRequest');
  }
  if (metadata.parents?.[0] !== 'appDataFolder') {
    return sendError(exchange, 403, 'insufficientScopes');
  }
  if (account.mode === 'full') {
    return sendError(exchange, 403, 'storageQuotaExceeded');
  }
  const uploadId = randomUUID();
  account.sessions.set(uploadId, {
    path: `${storageDirectory}/${uploadId}`,
    metadata,
    fields: url.searchParams.get('fields'),
    totalBytes: Number(request.headers['x-upload-content-length']),
    storedBytes: 0,
  });
  response
    .writeHead(200, { Location: `${url.href}&upload_id=${uploadId}` })
    .end();
}

/** Ignores the bytes that the session already has, as a client may send a chunk twice. */
function storeChunk(
  session: UploadSession,
  startOffset: number,
  chunk: Buffer,
): void {
  const newBytes = chunk.subarray(session.storedBytes - startOffset);
  appendFileSync(session.path, newBytes);
  session.storedBytes += newBytes.length;
}

async function sendSessionState(
  exchange: Exchange,
  session: UploadSession,
): Promise<void> {
  const { storedBytes, totalBytes } = session;
  if (storedBytes < totalBytes) {
    exchange.response
      .writeHead(
        308,
        storedBytes > 0 ? { Range: `bytes=0-${storedBytes - 1}` } : {},
      )
      .end();
    return;
  }
  session.completedFile ??= await storeFile(
    exchange.account,
    session.path,
    session.metadata,
  );
  sendJson(exchange, 200, selectFields(session.completedFile, session.fields));
}

export async function continueUploadSession(exchange: Exchange): Promise<void> {
  const { request, url, body, account } = exchange;
  const uploadId = url.searchParams.get('upload_id') ?? '';
  const session = account.sessions.get(uploadId);
  if (!session) {
    return sendError(exchange, 404, 'notFound');
  }
  const contentRange = request.headers['content-range'] ?? '';
  if (contentRange === `bytes */${session.totalBytes}`) {
    return sendSessionState(exchange, session);
  }
  const startOffset = Number(/^bytes (\d+)-/.exec(contentRange)?.[1]);
  const endOffset = startOffset + body.length;
  const isLastChunk = endOffset === session.totalBytes;
  if (
    contentRange !==
      `bytes ${startOffset}-${endOffset - 1}/${session.totalBytes}` ||
    startOffset > session.storedBytes ||
    endOffset > session.totalBytes ||
    (!isLastChunk && body.length % CHUNK_UNIT_BYTES !== 0)
  ) {
    return sendError(exchange, 400, 'badContent');
  }
  if (isLastChunk && isFaultDue(account, 'expireUpload', 2)) {
    account.sessions.delete(uploadId);
    rmSync(session.path, { force: true });
    return sendError(exchange, 404, 'notFound');
  }
  const isDropped = isFaultDue(account, 'dropConnection', 2);
  const chunk = isDropped
    ? body.subarray(0, Math.floor(body.length / 2))
    : body;
  account.transferredBytes += chunk.length;
  storeChunk(session, startOffset, chunk);
  if (isDropped) {
    request.socket.destroy();
    return;
  }
  await sendSessionState(exchange, session);
}
