import type { FieldCodec, FieldFormat } from '../fields/codec';
import { convertLength, createLengthCodec } from '../fields/lengthCodec';
import { decimalCodec } from '../fields/numberCodecs';
import type { FormatContext } from '../formatContext';
import { roundNumber } from '../numbers';
import type { GirthUnit } from '../settings/preferences';

export const CM_PER_UNIT = { cm: 1, m: 100 };

export function convertGirthToUnit(girthCm: number, unit: GirthUnit): number {
  return convertLength(girthCm, 'cm', unit);
}

/** Returns the diameter of a stem of girthCm, to 1 mm, in unit. */
export function calculateDiameter(girthCm: number, unit: GirthUnit): number {
  return convertGirthToUnit(roundNumber(girthCm / Math.PI, 1), unit);
}

export function formatGirth(
  girthCm: number,
  { t, girthUnit }: FormatContext,
): string {
  return `${convertGirthToUnit(girthCm, girthUnit)} ${t(`units.${girthUnit}`)}`;
}

export function formatDiameterHeading({ t, girthUnit }: FormatContext): string {
  return `${t('fields.diameter')} (${t(`units.${girthUnit}`)})`;
}

/** Stored in centimetres; typed, shown and exported in the girth unit. */
export const girthCodec: FieldCodec<number, string> = {
  ...createLengthCodec('cm'),
  defaultUnit: null,
  createInput: (girthCm, { girthUnit }) =>
    girthCm === null ? '' : String(convertGirthToUnit(girthCm, girthUnit)),
  parseInput(text, context) {
    const result = decimalCodec.parseInput(text, context);
    if (!result.ok || result.value === undefined) {
      return result;
    }
    return {
      ok: true,
      value: convertLength(result.value, context.girthUnit, 'cm'),
    };
  },
  formatValue: (girthCm, { girthUnit }) =>
    String(convertGirthToUnit(girthCm, girthUnit)),
  formatLimit: formatGirth,
  listExportColumns: (column, { girthUnit }) => [
    {
      ...column,
      valueType: 'number',
      getValue: girthCm => convertGirthToUnit(girthCm, girthUnit),
    },
  ],
};

/** Converts text from sourceUnit to targetUnit. Text that cannot be parsed stays as typed. */
export function convertGirthInput(
  text: string,
  sourceUnit: GirthUnit,
  targetUnit: GirthUnit,
): string {
  const result = girthCodec.parseInput(text, { girthUnit: sourceUnit });
  return result.ok && sourceUnit !== targetUnit
    ? girthCodec.createInput(result.value ?? null, { girthUnit: targetUnit })
    : text;
}

/** Writes a girth in centimetres as its diameter. */
export const diameterFormat: FieldFormat<number> = {
  formatValue: (girthCm, { t, girthUnit }) =>
    `${calculateDiameter(girthCm, girthUnit)} ${t(`units.${girthUnit}`)}`,
  listExportColumns: (column, context) => [
    {
      ...column,
      heading: formatDiameterHeading(context),
      valueType: 'number',
      getValue: girthCm => calculateDiameter(girthCm, context.girthUnit),
    },
  ],
};
