import type { FileSystem } from '../../adapters/files';
import { throwIfCancelled } from '../tasks/cancellation';

/** The UI runs while this many characters are written. */
const CHUNK_LENGTH = 1_000_000;
/** Keeps one piece of a serialized line well below CHUNK_LENGTH. */
export const PIECE_VERTEX_COUNT = 5000;

/** Creates the file path from pieces, without holding its whole text. */
export async function writeTextPieces(
  files: FileSystem,
  path: string,
  pieces: Iterable<string>,
  signal?: AbortSignal,
): Promise<void> {
  let chunk = '';
  await files.writeText(path, chunk);
  for (const piece of pieces) {
    if (chunk.length >= CHUNK_LENGTH) {
      await files.appendToFile(path, chunk, 'utf8');
      throwIfCancelled(signal);
      chunk = '';
    }
    chunk += piece;
  }
  await files.appendToFile(path, chunk, 'utf8');
}
