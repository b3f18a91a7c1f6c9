import { parseDecimal, parseInteger } from '../parsing/parseNumber';
import type { ParseResult } from '../parsing/parseResult';
import type { CellContext, FieldCodec } from './codec';
import { parseTextInput } from './textCodecs';

const RUPEE_FORMAT = new Intl.NumberFormat('en-IN');
const CURRENCY_PATTERN = /₹|(rs|inr|રૂપિયા|રૂા?|રુ)\.?|\/[-=]$/gi;
const EXPONENT_PATTERN = /^-?\d(\.\d+)?e[+-]\d+$/i;
const SPACED_GROUPS_PATTERN = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d+)?$/;
const POINTED_GROUP_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Adds the notations of spreadsheets to those of parseNumber, which reads typed text. */
export function parseNumberCell(
  parseNumber: (text: string) => ParseResult<number>,
  text: string,
  { hasDecimalCommas }: CellContext,
): ParseResult<number> {
  if (hasDecimalCommas && POINTED_GROUP_PATTERN.test(text)) {
    return { ok: false, errorCode: 'ambiguousPoint' };
  }
  if (EXPONENT_PATTERN.test(text)) {
    return parseNumber(String(Number(text)));
  }
  return parseNumber(
    SPACED_GROUPS_PATTERN.test(text) ? text.replace(/\s/g, '') : text,
  );
}

export function formatRupees(amountInr: number): string {
  return RUPEE_FORMAT.format(amountInr);
}

function createNumberCodec(
  controlType: 'decimal' | 'numeric',
  parseNumber: (text: string) => ParseResult<number>,
): FieldCodec<number, string> {
  return {
    control: { type: controlType },
    createInput: value => String(value ?? ''),
    parseInput: text =>
      parseTextInput(text) ? parseNumber(text) : { ok: true, value: undefined },
    parseCell: (text, context) => parseNumberCell(parseNumber, text, context),
    formatValue: String,
    listExportColumns: column => [
      { ...column, valueType: 'number', getValue: value => value },
    ],
  };
}

export const decimalCodec = createNumberCodec('decimal', parseDecimal);
export const integerCodec = createNumberCodec('numeric', parseInteger);

/** Typed as whole rupees, so that "25,000" has one meaning. */
export const rupeeCodec: FieldCodec<number, string> = {
  ...integerCodec,
  parseCell(text, context) {
    const amountText = text.replace(CURRENCY_PATTERN, '').trim();
    const hasPaise = /\..{1,2}$/.test(amountText);
    return parseNumberCell(
      hasPaise ? parseDecimal : parseInteger,
      amountText,
      context,
    );
  },
  formatValue: formatRupees,
};

/** An integer whose form control has + and −. */
export const countCodec: FieldCodec<number, string> = {
  ...integerCodec,
  control: { type: 'count' },
};

/** Returns 0 for an input that is blank, unreadable or negative. */
export function readCount(input: string): number {
  const result = parseInteger(input);
  return result.ok ? Math.max(result.value, 0) : 0;
}

/** Zero becomes blank, because a stored 0 would claim that none was there. */
export function createCountInput(count: number): string {
  return count > 0 ? String(count) : '';
}

export function stepCount(input: string, step: 1 | -1): string {
  return createCountInput(readCount(input) + step);
}
