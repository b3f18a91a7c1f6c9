import { roundNumber } from '../numbers';
import { createLabelIndex } from '../parsing/labelIndex';
import { normalizeText } from '../parsing/normalizeText';
import { parseDecimal } from '../parsing/parseNumber';
import type { FieldCodec } from './codec';
import { decimalCodec, parseNumberCell } from './numberCodecs';

const UNITS = {
  cm: { sizeCm: 1, labels: 'cms centimeter centimetre સેમી સેન્ટિમીટર સેંટીમીટર' },
  m: { sizeCm: 100, labels: 'mt mtr meter metre મી મીટર' },
  km: { sizeCm: 100_000, labels: 'kms kilometer kilometre કિમી કિલોમીટર' },
  mm: { sizeCm: 0.1, labels: 'millimeter millimetre મિમી મિલીમીટર' },
  inch: { sizeCm: 2.54, labels: 'in inches ઇંચ' },
  ft: { sizeCm: 30.48, labels: 'feet foot ફૂટ ફીટ' },
  mile: { sizeCm: 160_934.4, labels: 'mi miles માઈલ' },
};
export type LengthUnit = keyof typeof UNITS;
export const LENGTH_UNITS = Object.keys(UNITS) as LengthUnit[];

/** Removes binary floating-point noise, such as 1.1 * 100 = 110.00000000000001. */
const CONVERSION_DECIMAL_COUNT = 8;

export const findLengthUnit = createLabelIndex(LENGTH_UNITS, unit => [
  unit,
  ...UNITS[unit].labels.split(' ').flatMap(label => [label, `${label}s`]),
]);

export function convertLength(
  length: number,
  sourceUnit: LengthUnit,
  targetUnit: LengthUnit,
): number {
  return roundNumber(
    (length * UNITS[sourceUnit].sizeCm) / UNITS[targetUnit].sizeCm,
    CONVERSION_DECIMAL_COUNT,
  );
}

/** A length that is stored in storedUnit. An imported cell or its column can have another unit. */
export function createLengthCodec(
  storedUnit: LengthUnit,
): FieldCodec<number, string> {
  return {
    ...decimalCodec,
    defaultUnit: storedUnit,
    parseCell(text, context) {
      const [, numberText = '', suffix] =
        /^([^a-z\u0A80-\u0AFF]*(?:e[+-]\d+)?)(.*)$/i.exec(
          normalizeText(text),
        ) ?? [];
      const unit = suffix ? findLengthUnit(suffix) : context.unit;
      if (suffix && !(unit && numberText)) {
        return { ok: false, errorCode: 'notANumber' };
      }
      const result = parseNumberCell(parseDecimal, numberText.trim(), context);
      if (!result.ok || unit === storedUnit) {
        return result;
      }
      return unit
        ? { ok: true, value: convertLength(result.value, unit, storedUnit) }
        : { ok: false, errorCode: 'unitMissing' };
    },
  };
}
