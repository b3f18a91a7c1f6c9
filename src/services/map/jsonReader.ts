import type { Steps } from '../../domain/tasks/task';
import { assertWellFormed, type TextCursor } from './textCursor';

/** An object or number up to this length is always whole in the loaded text. */
const LOOKAHEAD_LENGTH = 32 * 1024;
/** Each repetition of a group takes an entry of the backtracking stack, so each group has a bound. */
const STRING_PART_PATTERN = /[^"\\]*(?:\\.[^"\\]*){0,999}/y;
/** Ends after the next brace, or earlier outside a string when it reaches a bound. */
const OBJECT_PART_PATTERN = new RegExp(
  `[^{}"]*(?:"${STRING_PART_PATTERN.source}"[^{}"]*){0,999}[{}]?`,
  'y',
);
const LITERAL_PATTERN = /[^"\s,:\]}]+/y;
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

  /** Returns the object at the cursor, or the empty string when OBJECT_PART_PATTERN cannot reach its end. */
  function takeShortObject(): string {
    let end = peekCharacter() === '{' ? cursor.offset + 1 : 0;
    for (let depth = 1; end > 0 && depth > 0;) {
      const partEnd = findMatchEnd(OBJECT_PART_PATTERN, end);
      const character = cursor.text[partEnd - 1];
      depth += character === '{' ? 1 : character === '}' ? -1 : 0;
      end = partEnd > end ? partEnd : 0;
    }
    return takeText(end);
  }

  function skipString(): void {
    cursor.offset++;
    while (cursor.text[cursor.offset] !== '"') {
      assertWellFormed(
        takeText(findMatchEnd(STRING_PART_PATTERN)) || cursor.loadText(),
      );
    }
    cursor.offset++;
  }

  function readScalar(): unknown {
    const json =
      cursor.text[cursor.offset] === '"'
        ? cursor.captureText(skipString)
        : takeText(findMatchEnd(LITERAL_PATTERN));
    assertWellFormed(json);
    return JSON.parse(json);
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
