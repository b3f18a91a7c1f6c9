import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../../adapters/files';
import { joinChunks } from '../../domain/collections';
import type { Steps } from '../../domain/tasks/task';
import type { StepRunner } from '../tasks/createStepRunner';

/** A multiple of 3, so that each chunk is whole Base64 groups. */
export const CHUNK_BYTES = 3 * 32_768;
/** The native side holds several copies of what one call reads. */
export const READ_BYTES = 32 * CHUNK_BYTES;

function* decodeBase64(base64: string, chunks: Uint8Array[]): Steps {
  const stepLength = (CHUNK_BYTES / 3) * 4;
  for (let offset = 0; offset < base64.length; offset += stepLength) {
    chunks.push(fromBase64(base64.slice(offset, offset + stepLength)));
    yield;
  }
}

/** Returns a file in chunks of CHUNK_BYTES, which a parser can free one at a time. */
export async function readFileChunks(
  files: FileSystem,
  path: string,
  runSteps: StepRunner,
): Promise<Uint8Array[]> {
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  const chunks: Uint8Array[] = [];
  let offset = 0;
  // The first read rejects when the file is missing.
  do {
    const base64 = await files.readBase64(path, READ_BYTES, offset);
    await runSteps(decodeBase64(base64, chunks));
  } while ((offset += READ_BYTES) < sizeBytes);
  return chunks;
}

export async function readFileBytes(
  files: FileSystem,
  path: string,
  runSteps: StepRunner,
): Promise<Uint8Array> {
  return joinChunks(await readFileChunks(files, path, runSteps));
}
