import type { NumberToken, Token } from './tokens';

// Latin, and every script from Greek to the Indic ones, without the dandas.
const LETTER = '[a-z\\u00DF-\\u0963\\u0970-\\u0DFF]';
/** A number, a word, the end of a phrase, or a symbol. One between digits is a word, as a mistyped letter is. */
const LEXEME_PATTERN = new RegExp(
  `(\\.?\\d+(?:\\.\\d+)*)|(${LETTER}+(?:'[a-z]+)?|(?<=\\d)\\S(?=\\d))\\.?|([.:)] )|\\S`,
  'g',
);

/** A unit belongs to the preceding number, and a filler does not affect the reading. */
type Lexeme = Token | { kind: 'unit'; index: number } | { kind: 'filler' };

// English, Gujarati and Hindi, in lower case.
const SPELLINGS: readonly [Lexeme, string][] = [
  [{ kind: 'label', axis: 'lat' }, 'lat latitude lattitude અક્ષાંશ અક્ષાંસ अक्षांश'],
  [
    { kind: 'label', axis: 'lng' },
    'lon long lng longitude longtitude રેખાંશ રેખાંસ देशांतर रेखांश',
  ],
  [{ kind: 'hemisphere', axis: 'lat', sign: 1 }, 'n north ઉ ઉત્તર ઉતર उत्तर'],
  [{ kind: 'hemisphere', axis: 'lat', sign: -1 }, 's south દ દક્ષિણ दक्षिण'],
  [{ kind: 'hemisphere', axis: 'lng', sign: 1 }, 'e east પૂ પુ પૂર્વ પુર્વ पूर्व'],
  [{ kind: 'hemisphere', axis: 'lng', sign: -1 }, 'w west પશ્ચિમ पश्चिम'],
  [{ kind: 'unit', index: 0 }, '° deg degree degrees અંશ ડિગ્રી ડીગ્રી अंश डिग्री'],
  [
    { kind: 'unit', index: 1 },
    "' min mins minute minutes કળા કલા મિનિટ મિનીટ मिनट",
  ],
  [
    { kind: 'unit', index: 2 },
    '" sec secs second seconds વિકળા વિકલા સેકન્ડ સેકંડ सेकंड',
  ],
  [{ kind: 'separator' }, ', ; / | & and અને और'],
  [
    { kind: 'filler' },
    '- + = : . ( ) [ ] { } is gps geo loc location position coordinate coordinates સ્થળ લોકેશન',
  ],
];

const KNOWN_LEXEMES = new Map(
  SPELLINGS.flatMap(([lexeme, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, lexeme]),
  ),
);

/** A minus sign touches its number, and follows nothing that a hyphen could join. */
function readPrefix(precedingText: string): NumberToken['prefix'] {
  if (/(^|[ ,;/|=([])-$/.test(precedingText)) {
    return 'minus';
  }
  return /- ?$/.test(precedingText) ? 'dash' : null;
}

function readLexeme(text: string, match: RegExpExecArray): Lexeme {
  const { 0: matchedText, 1: digits, 2: word, 3: stop, index } = match;
  if (digits) {
    return {
      kind: 'number',
      digits,
      decimalCount: digits.split('.')[1]?.length ?? 0,
      prefix: readPrefix(text.substring(index - 2, index)),
      unitIndex: null,
      isMistyped: false,
    };
  }
  const kind = word ? 'word' : stop ? 'stop' : 'symbol';
  // A new object, because the parser tells two equal tokens apart by their identity.
  return { ...(KNOWN_LEXEMES.get(word ?? matchedText) ?? { kind }) };
}

/** text must be the output of normalizeCoordinateText. */
export function tokenizeCoordinates(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEndIndex = -1;
  for (const match of text.matchAll(LEXEME_PATTERN)) {
    const lexeme = readLexeme(text, match);
    const previous = tokens[tokens.length - 1];
    if (lexeme.kind === 'unit') {
      if (previous?.kind === 'number') {
        previous.unitIndex ??= lexeme.index;
      }
    } else if (lexeme.kind !== 'filler') {
      const adjacent = match.index === previousEndIndex ? previous : undefined;
      if (lexeme.kind === 'number' && adjacent?.kind === 'word') {
        lexeme.isMistyped = true;
      } else if (lexeme.kind === 'word' && adjacent?.kind === 'number') {
        adjacent.isMistyped = true;
      }
      tokens.push(lexeme);
      // The full stop after a word is not part of it.
      previousEndIndex = match.index + (match[2] ?? match[0]).length;
    }
  }
  return tokens;
}
