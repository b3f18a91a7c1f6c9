import type { IncomingMessage, ServerResponse } from 'node:http';
import type { FakeAccount, StoredFile } from './account';

const DEFAULT_FIELDS = 'id,name,mimeType';

/** One request to the fake Drive, with its complete body. */
export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  url: URL;
  body: Buffer;
  account: FakeAccount;
}

export function sendJson(
  { response }: Exchange,
  status: number,
  value: object,
): void {
  response
    .writeHead(status, { 'Content-Type': 'application/json; charset=UTF-8' })
    .end(JSON.stringify(value));
}

export function sendError(
  exchange: Exchange,
  code: number,
  reason: string,
): void {
  sendJson(exchange, code, {
    error: {
      code,
      message: reason,
      errors: [{ domain: 'global', reason, message: reason }],
    },
  });
}

/** Like Drive, returns only the properties that fields names. */
export function selectFields(
  { resource }: StoredFile,
  fields: string | null,
): object {
  const names = (fields ?? DEFAULT_FIELDS).split(/\W+/);
  return Object.fromEntries(
    Object.entries(resource).filter(([name]) => names.includes(name)),
  );
}
