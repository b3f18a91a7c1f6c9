import type { Http } from '../../../src/adapters/backup';
import type { BinaryFiles } from './binaryFiles';

export function createFetchHttp(binaryFiles: BinaryFiles): Http {
  return {
    async sendRequest({
      method,
      url,
      headers,
      body,
      appendPath,
      signal,
      onProgress,
    }) {
      const content =
        typeof body === 'object'
          ? await binaryFiles.readBytes(
              body.path,
              body.startOffset,
              body.endOffset,
            )
          : body;
      const response = await fetch(url, {
        method,
        headers,
        body: content,
        signal,
      });
      if (typeof content === 'object') {
        onProgress?.(content.length);
      }
      const head = {
        status: response.status,
        headers: Object.fromEntries(response.headers),
      };
      if (appendPath === undefined || !response.ok) {
        return { ...head, body: await response.text() };
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      onProgress?.(bytes.length);
      await binaryFiles.appendBytes(appendPath, bytes);
      return { ...head, body: '' };
    },
  };
}
