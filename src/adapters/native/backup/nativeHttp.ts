import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import type { FileRange, HttpRequest, HttpResponse } from '../../backup';
import type { FileSystem } from '../../files';

async function writeSlice(
  files: FileSystem,
  { path, startOffset, endOffset }: FileRange,
  slicePath: string,
): Promise<string> {
  await BlobUtil.fs.slice(path, slicePath, startOffset, endOffset);
  // iOS ignores write errors while slicing.
  const sizeBytes = await files.getFileSize(slicePath);
  if (sizeBytes !== endOffset - startOffset) {
    throw new Error(
      `ENOSPC: the slice ${startOffset}-${endOffset} has ${sizeBytes} bytes`,
    );
  }
  return BlobUtil.wrap(slicePath);
}

async function runFetch(
  { method, url, headers, signal, onProgress }: HttpRequest,
  body: string | undefined,
  responsePath: string | undefined,
) {
  if (signal?.aborted) {
    throw new Error('signal was aborted before the request was sent');
  }
  const fetchTask = BlobUtil.config({
    // Drive answers each upload chunk with 308.
    followRedirect: false,
    ...(responsePath !== undefined && { path: responsePath }),
  }).fetch(method, url, headers, body);
  const reportProgress = (bytes: number | string) =>
    onProgress?.(Number(bytes));
  if (responsePath === undefined) {
    fetchTask.uploadProgress(reportProgress);
  } else {
    fetchTask.progress(reportProgress);
  }
  const cancelFetch = () => fetchTask.cancel();
  signal?.addEventListener('abort', cancelFetch);
  try {
    return await fetchTask;
  } finally {
    signal?.removeEventListener('abort', cancelFetch);
  }
}

/** File content moves between the disk and the socket natively, never through JavaScript. */
export async function sendNativeRequest(
  files: FileSystem,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { body, appendPath } = request;
  // Start-up empties `temporary`, so a killed transfer leaves nothing behind.
  const directory = `${files.cacheDirectory}/temporary/${generateUuid()}`;
  // The library also writes error bodies and partial bodies, so it never gets appendPath itself.
  const responsePath = `${directory}/response`;
  await files.createDirectory(directory);
  try {
    const response = await runFetch(
      request,
      typeof body === 'object'
        ? await writeSlice(files, body, `${directory}/request`)
        : body,
      appendPath && responsePath,
    );
    const { status, headers: rawHeaders } = response.info();
    // The headers arrive in an event, which the library drops when the result overtakes it.
    if (!rawHeaders) {
      throw new Error('The response arrived without its headers');
    }
    const headers = Object.fromEntries(
      Object.entries<string>(rawHeaders).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    );
    if (appendPath === undefined) {
      return { status, headers, body: (await response.text()) ?? '' };
    }
    if (status >= 300) {
      return { status, headers, body: await files.readText(responsePath) };
    }
    await BlobUtil.fs.appendFile(appendPath, responsePath, 'uri');
    return { status, headers, body: '' };
  } finally {
    await files.removePath(directory).catch(() => undefined);
  }
}
