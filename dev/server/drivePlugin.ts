import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { createFakeDrive } from '../fakeDrive/createFakeDrive';
import { FAKE_DRIVE_PATH } from '../fakeDrive/protocol';

function mountFakeDrive({
  middlewares,
  httpServer,
}: ViteDevServer | PreviewServer) {
  const drive = createFakeDrive();
  httpServer?.once('close', drive.removeStorage);
  middlewares.use((request, response, next) =>
    request.url?.startsWith(`${FAKE_DRIVE_PATH}/`)
      ? drive.handleRequest(request, response)
      : next(),
  );
}

export function createDrivePlugin(): Plugin {
  return {
    name: 'drivePlugin',
    configureServer: mountFakeDrive,
    configurePreviewServer: mountFakeDrive,
  };
}
