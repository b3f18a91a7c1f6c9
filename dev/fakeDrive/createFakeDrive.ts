import { mkdtempSync, rmSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import {
  createAccount,
  getTokenAccountName,
  type FakeAccount,
} from './account';
import { authorizeRequest, grantTokens } from './authorization';
import { sendError, sendJson, type Exchange } from './exchange';
import { handleFileRequest, listFiles } from './fileRoutes';
import { FAKE_DRIVE_PATH, MODE_HEADER } from './protocol';
import { continueUploadSession, startUploadSession } from './uploadRoutes';

/** The part of Drive v3 and of Google's token endpoint that the app uses, below FAKE_DRIVE_PATH. */
export function createFakeDrive() {
  const accounts = new Map<string, FakeAccount>();
  let storageDirectory: string | undefined;

  function getAccount(name: string): FakeAccount {
    const account = accounts.get(name) ?? createAccount(name);
    accounts.set(name, account);
    return account;
  }

  function routeRequest(exchange: Exchange, route: string) {
    const fileId = /^(?:GET|DELETE) \/drive\/v3\/files\/(.+)$/.exec(route)?.[1];
    switch (route) {
      case 'GET /drive/v3/about':
        return sendJson(exchange, 200, {
          user: { emailAddress: `${exchange.account.name}@example.com` },
        });
      case 'GET /drive/v3/files':
        return listFiles(exchange);
      case 'POST /upload/drive/v3/files':
        storageDirectory ??= mkdtempSync(`${tmpdir()}/van-nondh-drive-`);
        return startUploadSession(exchange, storageDirectory);
      case 'PUT /upload/drive/v3/files':
        return continueUploadSession(exchange);
      default:
        return fileId
          ? handleFileRequest(exchange, fileId)
          : sendError(exchange, 404, 'notFound');
    }
  }

  async function answerRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const url = new URL(request.url ?? '', `http://${request.headers.host}`);
    const route = `${request.method} ${url.pathname.slice(FAKE_DRIVE_PATH.length)}`;
    const body = await buffer(request);
    const grant =
      route === 'POST /token' ? new URLSearchParams(body.toString()) : null;
    const token =
      grant?.get('code') ??
      grant?.get('refresh_token') ??
      request.headers.authorization?.replace('Bearer ', '') ??
      '';
    const account = getAccount(getTokenAccountName(token));
    const mode = request.headers[MODE_HEADER] ?? account.mode;
    if (mode !== account.mode) {
      Object.assign(account, { mode, faultOpportunityCount: 0 });
    }
    const exchange = { request, response, url, body, account };
    response.setHeader('Cache-Control', 'no-store');
    if (mode === 'offline') {
      request.socket.destroy();
    } else if (grant) {
      grantTokens(exchange, grant);
    } else if (mode !== 'stall' && authorizeRequest(exchange, token)) {
      await routeRequest(exchange, route);
    }
  }

  return {
    getAccount,
    handleRequest(request: IncomingMessage, response: ServerResponse): void {
      answerRequest(request, response).catch(error => response.destroy(error));
    },
    removeStorage(): void {
      if (storageDirectory) {
        rmSync(storageDirectory, { recursive: true, force: true });
      }
    },
  };
}
