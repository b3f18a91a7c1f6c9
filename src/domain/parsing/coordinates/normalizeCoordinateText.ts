type Replacement = readonly [pattern: RegExp, replacement: string];

const FULLWIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const FULLWIDTH_OFFSET = 0xfee0;

const SYMBOL_REPLACEMENTS: readonly Replacement[] = [
  [/[º˚⁰ᵒ∘]/g, '°'],
  [/[′’‘´ʹʼ]/g, "'"],
  [/[″”“„ʺ˝]|''/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/(\d)·(?=\d)/g, '$1.'],
  [/(^|[^\d.])\.{2,}/g, '$1 '],
  // Quotation marks around the text are not minute or second marks.
  [/(^|[^\w ] ?|[a-z] )(["'])(.+)\2/i, '$1$3'],
  // Substitutes for the degree sign, which phone keyboards hide.
  [/((?:^|[^\d.])\d{1,3})\*(?= ?\d)/g, '$1°'],
  [/(\d\d)o(?= ?\d{1,2}(?:\.\d+)?')/g, '$1°'],
  [/(\d) ?d ?(\d+) ?m ?([\d.]+) ?s/g, '$1°$2\'$3"'],
  [/(\d) ?d ?([\d.]+) ?m(?!i)/g, "$1°$2'"],
  // Bold, italic and monospace markers of chat apps, unless they are between digits.
  [/(^|[^\d*_`])[*_`]+|[*_`]+(?![\d*_`])/g, '$1 '],
  [/`/g, "'"],
  [/\b(lat|long?|lng)(lat|long?|lng)\b/gi, '$1 $2'],
];

/** Dates, times and lengths, which chat apps and camera stamps put beside coordinates. */
const UNRELATED_NUMBER_PATTERNS = [
  /\b(?:[0-3]?\d\/[0-3]?\d\/(?:20)?\d\d|[0-3]?\d[-.][01]?\d[-.]20\d\d|20\d\d-\d\d-\d\d)(?:,?[ t][0-2]?\d(?::[0-5]\d){1,2})?\b(?!\.\d)/g,
  /\b[01]?\d(?::[0-5]\d){1,2} ?[ap]m\b/g,
  /(?:±|\+\/?-|\b(?:alt|altitude|elevation|accuracy):?) ?\d+(?:\.\d+)?/g,
  /[,(] ?\d+(?:\.\d)? ?(?:m|ft)\b/g,
];

/** Phone keyboards insert a space after a full stop. */
const SPACED_POINT_PATTERN = /((?:^|[^\d.])\d+) ?\. ?(\d+)(?!\.?\d)/g;
const NUMBER_CHAIN_PATTERN = /\d+(?:[.,]\d+)*['"]?/g;

/** A comma between digits is decimal when both coordinates have one, or a unit mark follows. */
function convertDecimalCommas(text: string): string {
  const hasOneComma = (chain: string) => /^\d+,\d+['"]?$/.test(chain);
  const commaCount = (text.match(NUMBER_CHAIN_PATTERN) ?? []).filter(
    hasOneComma,
  ).length;
  return text.replace(NUMBER_CHAIN_PATTERN, chain =>
    hasOneComma(chain) && (commaCount > 1 || /['"]$/.test(chain))
      ? chain.replace(',', '.')
      : chain.replace(/^(\d+),(\d{3,}),(\d+),(\d{3,})$/, '$1.$2,$3.$4'),
  );
}

/** Returns lower-case text with one spelling of each mark and a full stop as the decimal point. */
export function normalizeCoordinateText(text: string): string {
  const asciiText = text.replace(FULLWIDTH_PATTERN, character =>
    String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET),
  );
  const plainText = SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    asciiText,
  ).toLowerCase();
  const relevantText = UNRELATED_NUMBER_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ' # '),
    plainText,
  );
  return convertDecimalCommas(
    relevantText.replace(SPACED_POINT_PATTERN, '$1.$2'),
  );
}
