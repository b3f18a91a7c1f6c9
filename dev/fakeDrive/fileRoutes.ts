import { createReadStream, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { isFaultDue, type StoredFile } from './account';
import { selectFields, sendError, sendJson, type Exchange } from './exchange';

export function listFiles(exchange: Exchange): void {
  const {
    account,
    url: { searchParams },
  } = exchange;
  if (searchParams.get('spaces') !== 'appDataFolder') {
    return sendError(exchange, 403, 'insufficientScopes');
  }
  const fields = searchParams.get('fields');
  const files = [...account.files.values()].map(file =>
    selectFields(file, fields),
  );
  if (account.mode !== 'pagedList') {
    return sendJson(exchange, 200, { files });
  }
  // The first page is empty, and each later one holds one file.
  const pageIndex = Number(searchParams.get('pageToken'));
  const hasToken =
    pageIndex < files.length && (fields?.includes('nextPageToken') ?? true);
  sendJson(exchange, 200, {
    files: files.filter((_, index) => index === pageIndex - 1),
    nextPageToken: hasToken ? String(pageIndex + 1) : undefined,
  });
}

async function sendContent(
  exchange: Exchange,
  { path, resource }: StoredFile,
): Promise<void> {
  const { request, response, account } = exchange;
  const totalBytes = Number(resource.size);
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] || Infinity), totalBytes - 1);
  if (start > end) {
    return sendError(exchange, 416, 'requestedRangeNotSatisfiable');
  }
  response.writeHead(range ? 206 : 200, {
    'Content-Type': 'application/zip',
    'Content-Length': end - start + 1,
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${totalBytes}` }),
  });
  if (isFaultDue(account, 'dropConnection', 2)) {
    const firstHalf = createReadStream(path, {
      start,
      end: Math.floor((start + end) / 2),
    });
    await pipeline(firstHalf, response, { end: false });
    request.socket.end();
    return;
  }
  account.transferredBytes += end - start + 1;
  await pipeline(createReadStream(path, { start, end }), response);
}

export async function handleFileRequest(
  exchange: Exchange,
  fileId: string,
): Promise<void> {
  const { request, response, url, account } = exchange;
  const file = account.files.get(fileId);
  if (!file) {
    sendError(exchange, 404, 'notFound');
  } else if (request.method === 'DELETE') {
    account.files.delete(fileId);
    rmSync(file.path);
    response.writeHead(204).end();
  } else if (url.searchParams.get('alt') === 'media') {
    await sendContent(exchange, file);
  } else {
    sendJson(exchange, 200, selectFields(file, url.searchParams.get('fields')));
  }
}
