import { normalizeText } from './normalizeText';
import type { ParseResult } from './parseResult';

const PLAIN_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** Western (1,000,000) or Indian (10,00,000) grouping, with an optional fraction. */
const GROUPED_PATTERN =
  /^[+-]?([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?$/;
/** One comma before exactly three digits is either a decimal comma or grouping. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function normalizeNumberText(text: string): string {
  // Phone keyboards insert a space after a full stop.
  return normalizeText(text)
    .replace('\u2212', '-')
    .replace(/ ?\. ?/g, '.');
}

function parseNormalizedNumber(text: string): ParseResult<number> {
  if (text === '') {
    return { ok: false, errorCode: 'required' };
  }
  const isGrouped = GROUPED_PATTERN.test(text);
  const value = Number(text.replace(/,/g, isGrouped ? '' : '.'));
  return (isGrouped || PLAIN_PATTERN.test(text)) && Number.isFinite(value)
    ? { ok: true, value }
    : { ok: false, errorCode: 'notANumber' };
}

export function parseDecimal(text: string): ParseResult<number> {
  const normalizedText = normalizeNumberText(text);
  return AMBIGUOUS_COMMA_PATTERN.test(normalizedText)
    ? { ok: false, errorCode: 'ambiguousComma' }
    : parseNormalizedNumber(normalizedText);
}

export function parseInteger(text: string): ParseResult<number> {
  const normalizedText = normalizeNumberText(text);
  const result = parseNormalizedNumber(normalizedText);
  // "1.000" and "1,00" are whole numbers only by one reading; the other is mistyped grouping.
  const hasAmbiguousSeparator = /\.\d{3}$|,\d{1,2}$|,\d{4,}$/.test(
    normalizedText,
  );
  return result.ok && (!Number.isInteger(result.value) || hasAmbiguousSeparator)
    ? { ok: false, errorCode: 'notAnInteger' }
    : result;
}
