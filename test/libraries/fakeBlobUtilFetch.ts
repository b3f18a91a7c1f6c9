import fs from 'node:fs';
import { request as createRequest } from 'node:http';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

function startFetch({ path }, method, url, headers, body) {
  const content = body?.startsWith(FILE_PREFIX)
    ? fs.readFileSync(body.slice(FILE_PREFIX.length))
    : body;
  const listeners = {};
  const request = createRequest(url, { method, headers, agent: false });
  const promise = new Promise((resolve, reject) => {
    request.on('error', reject).on('response', response => {
      const chunks = [];
      if (path) {
        fs.writeFileSync(path, '');
      }
      response.on('data', chunk => {
        chunks.push(chunk);
        if (path) {
          fs.appendFileSync(path, chunk);
        }
        listeners.progress?.(Buffer.concat(chunks).length);
      });
      response.on('error', () => reject(new Error('Download interrupted.')));
      response.on('end', () => {
        const { statusCode: status, rawHeaders } = response;
        const headerEntries = rawHeaders.flatMap((name, index) =>
          index % 2 ? [] : [[name, rawHeaders[index + 1]]],
        );
        resolve({
          info: () => ({ status, headers: Object.fromEntries(headerEntries) }),
          text: () => String(Buffer.concat(chunks)),
        });
      });
    });
    request.end(content, () =>
      listeners.uploadProgress?.(content?.length ?? 0),
    );
  });
  const createSubscriber = name => listener => {
    listeners[name] = listener;
    return promise;
  };
  return Object.assign(promise, {
    progress: createSubscriber('progress'),
    uploadProgress: createSubscriber('uploadProgress'),
    cancel: () => request.destroy(new Error('canceled')),
  });
}

/**
 * Follows fetch.js and ReactNativeBlobUtilReq.java: header names keep the server's case, and
 * error bodies and partial bodies are written to `path` too.
 */
export const fakeBlobUtilFetch = {
  wrap: path => FILE_PREFIX + path,
  config: options => ({ fetch: startFetch.bind(null, options) }),
};
