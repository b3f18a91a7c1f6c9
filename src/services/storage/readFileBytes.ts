import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../../adapters/files';
import type { Steps } from '../../domain/tasks/task';
import type { StepRunner } from '../tasks/createStepRunner';

/** A multiple of 4, so that each step decodes whole Base64 groups. */
const STEP_TEXT_LENGTH = 4 * 32_768;

function* decodeBase64(base64: string, sizeBytes: number): Steps<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < base64.length; offset += STEP_TEXT_LENGTH) {
    const text = base64.slice(offset, offset + STEP_TEXT_LENGTH);
    bytes.set(fromBase64(text), (offset / 4) * 3);
    yield;
  }
  return bytes;
}

export async function readFileBytes(
  files: FileSystem,
  path: string,
  runSteps: StepRunner,
): Promise<Uint8Array> {
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  return runSteps(decodeBase64(await files.readBase64(path), sizeBytes));
}
