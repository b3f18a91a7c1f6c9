import type { NumberToken, Token } from './tokens';
import { classifyLexeme, findUnitIndex } from './vocabulary';

// Latin, and every script from Greek to the Indic ones, without the dandas.
const LETTER = '[a-z\\u00DF-\\u0963\\u0970-\\u0DFF]';
const LEXEME_PATTERN = new RegExp(
  `(\\.?\\d+(?:\\.\\d+)*)|(${LETTER}+(?:'[a-z]+)?)\\.?|[.:)] |\\S`,
  'g',
);

/** A minus sign touches its number, and follows nothing that a hyphen could join. */
function readPrefix(precedingText: string): NumberToken['prefix'] {
  if (/(^|[ ,;/|=([])-$/.test(precedingText)) {
    return 'minus';
  }
  return /- ?$/.test(precedingText) ? 'dash' : null;
}

function isBetweenDigits(text: string, index: number): boolean {
  return /^\d.\d$/.test(text.substring(index - 1, index + 2));
}

/** text must be the output of normalizeCoordinateText. */
export function tokenizeCoordinates(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEndIndex = -1;
  for (const match of text.matchAll(LEXEME_PATTERN)) {
    const [matchedText, digits, word] = match;
    const lexeme = word ?? matchedText;
    const previous = tokens[tokens.length - 1];
    const isAdjacent = match.index === previousEndIndex;
    const unitIndex = findUnitIndex(lexeme);
    if (unitIndex >= 0) {
      if (previous?.kind === 'number') {
        previous.unitIndex ??= unitIndex;
      }
      continue;
    }
    const token: Token | null = digits
      ? {
          kind: 'number',
          digits,
          prefix: readPrefix(text.substring(match.index - 2, match.index)),
          unitIndex: null,
          isMistyped: isAdjacent && previous?.kind === 'word',
        }
      : classifyLexeme(
          lexeme,
          word !== undefined || isBetweenDigits(text, match.index),
        );
    if (token?.kind === 'word' && isAdjacent && previous?.kind === 'number') {
      previous.isMistyped = true;
    }
    if (token) {
      tokens.push(token);
      previousEndIndex = match.index + lexeme.length;
    }
  }
  return tokens;
}
