import type { Steps } from '../../domain/tasks/task';
import { assertWellFormed, type TextCursor } from './textCursor';

/** An object up to this length always goes to JSON.parse whole. */
const LOOKAHEAD_LENGTH = 32 * 1024;
const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/.source;
const SCALAR_PATTERN = new RegExp(`${STRING}|[^"\\s,:\\]}]+`, 'y');
const NEXT_BRACE_PATTERN = new RegExp(`[^{}"]*(?:${STRING}[^{}"]*)*[{}]`, 'y');
const POSITIONS_PATTERN = /\[[^[\]"]*\](?:\s*,\s*\[[^[\]"]*\]){0,999}/y;
// eslint-disable-next-line no-control-regex -- U+001E starts each value of a JSON text sequence.
const SPACE_PATTERN = /[\s\u001E]*/y;

interface JsonHandlers {
  /** Returns what stands for an item of the root array, or of the root's `features`. */
  reviveFeature(parseFeature: () => unknown): Steps<unknown>;
  /** Parses each piece of a value that is too long for one call. */
  parsePiece?(json: string): unknown;
}

/** Returns a reader that hands JSON to JSON.parse in short pieces, so that the caller can pause. */
export function createJsonReader(
  cursor: TextCursor,
  { reviveFeature, parsePiece = JSON.parse }: JsonHandlers,
) {
  /** Returns the end of the match at offset, or 0. */
  function findMatchEnd(pattern: RegExp, offset = cursor.offset): number {
    pattern.lastIndex = offset;
    return pattern.test(cursor.text) ? pattern.lastIndex : 0;
  }

  function takeText(end: number): string {
    return end ? cursor.text.slice(cursor.offset, (cursor.offset = end)) : '';
  }

  /** Skips spaces. Returns undefined at the end of the text. */
  function peekCharacter(): string | undefined {
    do {
      cursor.offset = findMatchEnd(SPACE_PATTERN);
    } while (
      cursor.text.length - cursor.offset < LOOKAHEAD_LENGTH &&
      cursor.loadText()
    );
    return cursor.text[cursor.offset];
  }

  function skipCharacter(character: string): boolean {
    return peekCharacter() === character && ++cursor.offset > 0;
  }

  /** Returns the empty string unless an object starts at the cursor and ends in the loaded text. */
  function takeShortObject(): string {
    let end = peekCharacter() === '{' ? cursor.offset + 1 : 0;
    for (let depth = 1; end > 0 && depth > 0;) {
      end = findMatchEnd(NEXT_BRACE_PATTERN, end);
      depth += cursor.text[end - 1] === '{' ? 1 : -1;
    }
    return takeText(end);
  }

  function readScalar(): unknown {
    let end: number;
    while (!(end = findMatchEnd(SCALAR_PATTERN))) {
      assertWellFormed(cursor.text[cursor.offset] === '"' && cursor.loadText());
    }
    return JSON.parse(takeText(end));
  }

  /** Moves to the next member of an array or object, or past closingBracket. */
  function findMember(closingBracket: string, index: number): boolean {
    if (skipCharacter(closingBracket)) {
      return false;
    }
    assertWellFormed((index === 0 || skipCharacter(',')) && peekCharacter());
    return true;
  }

  function* readFeature(): Steps<unknown> {
    const json = takeShortObject();
    const value = json ? null : yield* readValue(false);
    return yield* reviveFeature(() => (json ? JSON.parse(json) : value));
  }

  function* readItems(areFeatures: boolean): Steps<unknown[]> {
    const items: unknown[] = [];
    for (let index = 0; findMember(']', index); index++) {
      const positions = takeText(findMatchEnd(POSITIONS_PATTERN));
      if (positions) {
        items.push(...(parsePiece(`[${positions}]`) as unknown[]));
      } else {
        items.push(yield* areFeatures ? readFeature() : readValue(false));
      }
      yield cursor.getFraction();
    }
    return items;
  }

  function* readValue(isRoot: boolean, hasFeatures = isRoot): Steps<unknown> {
    const json = !isRoot && takeShortObject();
    if (json) {
      return parsePiece(json);
    }
    if (skipCharacter('[')) {
      return yield* readItems(hasFeatures);
    }
    if (!skipCharacter('{')) {
      return readScalar();
    }
    const entries: [string, unknown][] = [];
    while (findMember('}', entries.length)) {
      const key = readScalar();
      assertWellFormed(typeof key === 'string' && skipCharacter(':'));
      const value = yield* readValue(false, isRoot && key === 'features');
      entries.push([key, value]);
      yield cursor.getFraction();
    }
    return Object.fromEntries(entries);
  }

  return {
    hasValue: () => peekCharacter() !== undefined,
    readRoot: () => readValue(true),
  };
}
