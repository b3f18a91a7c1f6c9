import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { startLoopbackServer } from '../support/startLoopbackServer';

const BYTES = randomBytes(300_000);
const CORS_HEADERS = [
  'Allow-Origin',
  'Allow-Methods',
  'Allow-Headers',
  'Expose-Headers',
];

/** Runs runTest against a server that answers with sendResponse, and returns the requests it got. */
async function recordRequests(sendResponse, runTest) {
  const requests = [];
  const { origin, stopServer } = await startLoopbackServer(
    async (request, response) => {
      CORS_HEADERS.forEach(name =>
        response.setHeader(`Access-Control-${name}`, '*'),
      );
      if (request.method === 'OPTIONS') {
        response.end();
      } else {
        const { method, url, headers } = request;
        requests.push({ method, url, headers, body: await buffer(request) });
        sendResponse(response);
      }
    },
  );
  try {
    await runTest(origin);
  } finally {
    await stopServer();
  }
  return requests;
}

/**
 * `test` is Playwright's or Jest's, adapted to pass http, files and an empty directory, and
 * createTimeoutSignal, which makes an AbortSignal in the adapter's own realm.
 */
export function defineHttpContract(test, expect) {
  test('sends text, and returns an error status with its headers and body', async ({
    http,
  }) => {
    const [request] = await recordRequests(
      response => response.writeHead(403, { 'X-Mixed-Case': 'A' }).end('"ના"'),
      async origin => {
        const headers = { 'Content-Type': 'application/json', 'X-Name': 'b' };
        expect(
          await http.sendRequest({
            method: 'POST',
            url: `${origin}/a?b=c(d)`,
            headers,
            body: '"હા"',
          }),
        ).toMatchObject({
          status: 403,
          headers: { 'x-mixed-case': 'A' },
          body: '"ના"',
        });
      },
    );
    expect(request).toMatchObject({
      method: 'POST',
      url: '/a?b=c(d)',
      headers: { 'x-name': 'b' },
    });
    expect(String(request.body)).toBe('"હા"');
  });

  test('sends a file range or no body, and returns status 308', async ({
    http,
    files,
    directory,
  }) => {
    const path = `${directory}/a`;
    await files.writeBase64(path, BYTES.toString('base64'));
    const requests = await recordRequests(
      response => response.writeHead(308, { Range: 'bytes=0-9' }).end(),
      async url => {
        for (const body of [
          { path, startOffset: 7, endOffset: 262_151 },
          undefined,
        ]) {
          expect(
            await http.sendRequest({ method: 'PUT', url, body }),
          ).toMatchObject({
            status: 308,
            headers: { range: 'bytes=0-9' },
            body: '',
          });
        }
      },
    );
    expect(requests[0].body.equals(BYTES.subarray(7, 262_151))).toBe(true);
    expect(requests.map(({ headers }) => headers['content-length'])).toEqual([
      '262144',
      '0',
    ]);
  });

  test('appends complete successful bodies, and nothing else', async ({
    http,
    files,
    directory,
  }) => {
    const appendPath = `${directory}/a`;
    const responders = [
      response => response.writeHead(206).end(BYTES.subarray(0, 1000)),
      response => response.writeHead(401).end('expired'),
      response =>
        response
          .writeHead(206, { 'Content-Length': 500 })
          .write('partial', () => response.socket.end()),
      response => response.writeHead(206).end(BYTES.subarray(1000)),
    ];
    await recordRequests(
      response => responders.shift()(response),
      async url => {
        const sendRequest = () =>
          http.sendRequest({ method: 'GET', url, appendPath });
        expect(await sendRequest()).toMatchObject({ status: 206, body: '' });
        expect(await sendRequest()).toMatchObject({
          status: 401,
          body: 'expired',
        });
        await expect(sendRequest()).rejects.toBeDefined();
        await sendRequest();
      },
    );
    expect(await files.readBase64(appendPath)).toBe(BYTES.toString('base64'));
  });

  test('rejects a stalled request when its signal aborts', async ({
    http,
    createTimeoutSignal,
  }) => {
    await recordRequests(
      () => undefined,
      async url => {
        const signal = await createTimeoutSignal(200);
        await expect(
          http.sendRequest({ method: 'GET', url, signal }),
        ).rejects.toBeDefined();
      },
    );
  });
}
