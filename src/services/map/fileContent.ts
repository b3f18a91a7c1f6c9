import type { FileSystem } from '../../adapters/files';
import { CHUNK_BYTES, readFileChunks } from '../storage/readFileBytes';
import type { StepRunner } from '../tasks/createStepRunner';

/** Reading text takes several times its size: one Gujarati letter makes all of it UTF-16. */
const MAX_WHOLE_TEXT_BYTES = 16 * 1024 * 1024;

/** The chunks of a file, as bytes or as text. A reader removes each one that it takes, to free it. */
export type FileContent = Uint8Array[] | string[];

export function splitContent<Whole extends Uint8Array | string>(whole: Whole) {
  return Array.from(
    { length: Math.ceil(whole.length / CHUNK_BYTES) },
    (_, index) =>
      whole.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) as Whole,
  );
}

/** Returns a UTF-8 document of the usual size as text, which the file system decodes off the JavaScript thread. */
export async function readFileContent(
  files: FileSystem,
  path: string,
  runSteps: StepRunner,
  isUtf8 = true,
): Promise<FileContent> {
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  return isUtf8 && sizeBytes <= MAX_WHOLE_TEXT_BYTES
    ? splitContent(await files.readText(path))
    : readFileChunks(files, path, runSteps);
}
