import { z } from 'zod';
import { LANGUAGES, MESSAGES } from '../../i18n/messages';
import type { FormatContext } from '../formatContext';
import { describeLocationSource } from '../location/describeLocation';
import { formatCoordinates } from '../location/formatCoordinates';
import {
  createLocationInput,
  locationSchema,
  swapIntoGujarat,
  type Coordinates,
  type Location,
  type LocationInput,
} from '../location/location';
import { createLabelIndex } from '../parsing/labelIndex';
import { parseCoordinates } from '../parsing/parseCoordinates';
import type { ParseResult } from '../parsing/parseResult';
import { flagSchema } from '../schemas';
import type { CellContext, ExportColumn, FieldCodec } from './codec';
import { createLengthCodec } from './lengthCodec';
import { parseTextInput } from './textCodecs';

const NUMERIC_COMPONENTS = ['lat', 'lng', 'accuracyM'] as const;
const DECIMAL_DEGREES_PATTERN = /^-?\d+([.,]\d+)?(e[+-]\d+)?$/i;

const accuracyCodec = createLengthCodec('m');
const findSource = createLabelIndex(
  ['gps', 'map', 'manual', 'mock'] as const,
  source =>
    LANGUAGES.map(language => MESSAGES[language].location[`${source}Source`]),
);

export function parseLocationInput({
  location,
  typedText,
}: LocationInput): ParseResult<Location | undefined> {
  if (!parseTextInput(typedText)) {
    return { ok: true, value: location ?? undefined };
  }
  const result = parseCoordinates(typedText);
  return result.ok
    ? {
        ok: true,
        value: { ...result.value, accuracyM: null, source: 'manual' },
      }
    : result;
}

function readDecimalDegrees(text = ''): number {
  return DECIMAL_DEGREES_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

function parsePointCells(
  text: string,
  parts: CellContext['parts'],
): ParseResult<Coordinates> {
  const lat = readDecimalDegrees(parts.lat);
  const lng = readDecimalDegrees(parts.lng);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return { ok: true, value: { lat, lng } };
  }
  if (parts.lat && parts.lng) {
    return parseCoordinates(`${parts.lat}, ${parts.lng}`);
  }
  return text
    ? parseCoordinates(text)
    : { ok: false, errorCode: 'coordinatesIncomplete' };
}

function parseLocationCell(
  text: string,
  { parts }: CellContext,
): ParseResult<Location | undefined> {
  // Registers write zeros for a position that was not taken.
  if (/^[0.,\s]*$/.test(text + (parts.lat ?? '') + (parts.lng ?? ''))) {
    return { ok: true, value: undefined };
  }
  const point = parsePointCells(text, parts);
  if (!point.ok) {
    return point;
  }
  // Only an export names the source, and its user has confirmed the point.
  const source = parts.source ? findSource(parts.source) : undefined;
  if (!source && swapIntoGujarat(point.value)) {
    return { ok: false, errorCode: 'coordinatesSwapped' };
  }
  const accuracy = parts.accuracyM
    ? accuracyCodec.parseCell?.(parts.accuracyM.replace('±', ''), {
        parts,
        unit: 'm',
      })
    : undefined;
  if (accuracy && !accuracy.ok) {
    return accuracy;
  }
  const location = { ...point.value, accuracyM: accuracy?.value ?? null };
  return {
    ok: true,
    value:
      source === 'mock'
        ? { ...location, source: 'gps', isMocked: true }
        : { ...location, source: source ?? 'manual' },
  };
}

function listExportColumns(
  { key, heading }: ExportColumn<Location>,
  { t }: FormatContext,
): ExportColumn<Location>[] {
  const prefix = key === 'location' ? '' : `${heading}: `;
  const sourceTexts = {
    gps: t('location.gpsSource'),
    map: t('location.mapSource'),
    manual: t('location.manualSource'),
    mock: t('location.mockSource'),
  };
  return [
    ...NUMERIC_COMPONENTS.map((component): ExportColumn<Location> => ({
      key: `${key}_${component}`,
      heading: prefix + t(`reports.${component}`),
      valueType: 'number',
      getValue: location => location[component],
    })),
    {
      key: `${key}_source`,
      heading: prefix + t('reports.locationSource'),
      valueType: 'text',
      getValue: ({ isMocked, source }) =>
        sourceTexts[isMocked ? 'mock' : source],
    },
  ];
}

export const locationCodec: FieldCodec<Location, LocationInput> = {
  control: { type: 'location' },
  inputSchema: z.looseObject({
    location: locationSchema.nullable().default(null),
    typedText: z.string().default(''),
    isAutomatic: flagSchema,
    isAccuracyAccepted: flagSchema,
  }),
  createInput: createLocationInput,
  parseInput: parseLocationInput,
  partNames: [...NUMERIC_COMPONENTS, 'source'],
  parseCell: parseLocationCell,
  formatValue: (location, { t, coordinateFormat }) =>
    formatCoordinates(location, coordinateFormat) +
    (location.isMocked ? ` (${t('location.mockSource')})` : ''),
  formatLines: (location, { t, coordinateFormat }) => [
    formatCoordinates(location, coordinateFormat),
    describeLocationSource(location, t),
  ],
  listExportColumns,
};
