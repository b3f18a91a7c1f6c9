import { applyReplacements, type Replacement } from '../normalizeText';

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
  [/(\d\d) ?[od](?= ?\d{1,2}(?:\.\d+)?')/gi, '$1°'],
  [/(\d) ?d ?(\d+) ?m ?([\d.]+) ?s/g, '$1°$2\'$3"'],
  [/(\d) ?d ?([\d.]+) ?m(?!i)/g, "$1°$2'"],
  // Bold, italic and monospace markers of chat apps, unless they are between digits.
  [/(^|[^\d*_`])[*_`]+|[*_`]{1,9}(?![\d*_`])/g, '$1 '],
  [/`/g, "'"],
  [/\b(lat|long?|lng)(lat|long?|lng)\b/gi, '$1 $2'],
  // Phone keyboards insert a space after a full stop. In "12. 21°07'" it ends a caption.
  [/((?:^|[^\d.])\d+) ?\. ?(\d+)(?!\.?\d|° ?[0-5]?\d\b)/g, '$1.$2'],
  [/(\d)\.(\d\d?)\.(\d\d?\.\d+)/g, "$1°$2'$3"],
  [/[ ,(]\d+ ?(m|ft)\b/g, ' elevation '],
];

const NUMBER_CHAIN_PATTERN = /\d+(?:[.,]\d+)*['"]?/g;

/** A comma between digits is decimal when both coordinates have one, or a unit mark follows. */
function convertDecimalCommas(text: string): string {
  const hasOneComma = (chain: string) => /^\d+,\d+['"]?$/.test(chain);
  const chains = text.match(NUMBER_CHAIN_PATTERN) ?? [];
  const commaCount = chains.filter(hasOneComma).length;
  return text.replace(NUMBER_CHAIN_PATTERN, chain =>
    hasOneComma(chain) && (commaCount > 1 || /['"]$/.test(chain))
      ? chain.replace(',', '.')
      : chain.replace(/^(\d+),(\d{3,}),(\d+),(\d{3,})$/, '$1.$2,$3.$4'),
  );
}

export function convertWideCharacters(text: string): string {
  return text.replace(/[！-～]/g, wide => wide.normalize('NFKC'));
}

/** Returns lower-case text with one spelling of each mark and a full stop as the decimal point. */
export function normalizeCoordinateText(text: string): string {
  const asciiText = convertWideCharacters(text);
  const plainText = applyReplacements(asciiText, SYMBOL_REPLACEMENTS);
  return convertDecimalCommas(plainText.toLowerCase());
}
