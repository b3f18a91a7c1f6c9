import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../domain/errors';
import { sumBy } from '../../domain/numbers';
import type { FileContent } from './fileContent';
import { getDocumentEncoding } from './mapFormats';

export type TextCursor = ReturnType<typeof createTextCursor>;

export function assertWellFormed(condition: unknown): asserts condition {
  if (!condition) {
    throw new AppError('overlayDamaged', 'The text is malformed or truncated');
  }
}

/** Returns a position in a sliding window on content, so that its whole text is never in memory. */
export function createTextCursor(content: FileContent) {
  const totalLength = sumBy<FileContent[0]>(content, chunk => chunk.length);
  let loadedLength = 0;
  let captureOffset = Infinity;
  let decoder: InstanceType<typeof TextDecoder> | undefined;

  function takeChunk(): string {
    const chunk = content.shift()!;
    loadedLength += chunk.length;
    if (typeof chunk === 'string') {
      return chunk;
    }
    decoder ??= new TextDecoder(getDocumentEncoding(chunk));
    return decoder.decode(chunk, { stream: content.length > 0 });
  }

  const cursor = {
    text: '',
    offset: 0,

    /** Drops the text that has been read, and appends more. Returns false at the end of content. */
    loadText(): boolean {
      if (content.length === 0) {
        return false;
      }
      const keptOffset = Math.min(cursor.offset, captureOffset);
      let text = cursor.text.slice(keptOffset);
      // Doubling keeps the repeated search for the end of a long value linear.
      const minLength = 2 * text.length;
      do {
        text += takeChunk();
      } while (text.length < minLength && content.length > 0);
      cursor.text = text;
      cursor.offset -= keptOffset;
      captureOffset -= keptOffset;
      return true;
    },

    /** Returns the text that moveCursor passes. */
    captureText(moveCursor: () => void): string {
      captureOffset = cursor.offset;
      moveCursor();
      const text = cursor.text.slice(captureOffset, cursor.offset);
      captureOffset = Infinity;
      return text;
    },

    getFraction: (): number =>
      (loadedLength - cursor.text.length + cursor.offset) / totalLength,
  };
  return cursor;
}
