import type { Location } from '../geo/location';
import type { DerivedField, FieldDefinition } from '../records/definition';
import { formatFieldLabel } from '../records/formatRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from '../records/record';
import { convertGirthToUnit } from '../records/tree';
import { getLocalDate, getLocalTime } from '../time/dateTime';
import {
  cacheResults,
  calculateReportedDiameter,
  createFieldFormatter,
  formatDiameterHeading,
  getFieldLocation,
  isPlaceholderField,
  listReportedFields,
} from './reportFields';
import type { ReportContext } from './reportRequest';

/** Dates and times are local text: `yyyy-MM-dd`, `HH:mm` or both. Null is an unset field. */
export type ExportValue = string | number | null;

export interface ExportColumn {
  /** The same in every language. */
  key: string;
  heading: string;
  valueType: 'text' | 'longText' | 'number' | 'date' | 'time' | 'dateTime';
  getValue(record: FieldRecord): ExportValue;
}

const LOCATION_COMPONENTS = ['lat', 'lng', 'accuracyM'] as const;

function createLocationColumns(
  { name }: FieldDefinition,
  context: ReportContext,
): ExportColumn[] {
  const prefix =
    name === 'location' ? '' : `${formatFieldLabel(name, context)}: `;
  const componentColumns = LOCATION_COMPONENTS.map(
    (component): ExportColumn => ({
      key: `${name}_${component}`,
      heading: prefix + context.t(`reports.${component}`),
      valueType: 'number',
      getValue: record => getFieldLocation(record, name)?.[component] ?? null,
    }),
  );
  const formatSource = cacheResults((source: Location['source'] | 'mock') =>
    context.t(`location.${source}Source`),
  );
  return [
    ...componentColumns,
    {
      key: `${name}_source`,
      heading: prefix + context.t('reports.locationSource'),
      valueType: 'text',
      getValue(record) {
        const location = getFieldLocation(record, name);
        return (
          location && formatSource(location.isMocked ? 'mock' : location.source)
        );
      },
    },
  ];
}

function createValueReader(
  field: FieldDefinition,
  context: ReportContext,
): Pick<ExportColumn, 'valueType' | 'getValue'> {
  const getNumber = (record: FieldRecord) =>
    getFieldValue(record, field.name) as number | null;
  const getText = (record: FieldRecord) =>
    getFieldValue(record, field.name) as string | null;
  switch (field.kind) {
    case 'decimal':
    case 'integer':
      return { valueType: 'number', getValue: getNumber };
    case 'girth':
      return {
        valueType: 'number',
        getValue(record) {
          const girthCm = getNumber(record);
          return girthCm && convertGirthToUnit(girthCm, context.girthUnit);
        },
      };
    case 'date':
    case 'time':
      return { valueType: field.kind, getValue: getText };
    case 'dateTime':
      return {
        valueType: 'dateTime',
        getValue(record) {
          const dateTime = getText(record);
          return (
            dateTime && `${getLocalDate(dateTime)} ${getLocalTime(dateTime)}`
          );
        },
      };
    default: {
      const formatValue = createFieldFormatter(field, context);
      return {
        valueType: field.kind === 'multiline' ? 'longText' : 'text',
        getValue: record => formatValue(record) || null,
      };
    }
  }
}

function createFieldColumn(
  field: FieldDefinition,
  context: ReportContext,
): ExportColumn {
  const { valueType, getValue } = createValueReader(field, context);
  return {
    key: field.name,
    heading: formatFieldLabel(field.name, context),
    valueType,
    getValue: record =>
      isPlaceholderField(record, field.name) ? null : getValue(record),
  };
}

function createDerivedColumn(
  { name, formatValue }: DerivedField<RecordFields>,
  context: ReportContext,
): ExportColumn {
  // The definition formats the diameter with its unit, which a spreadsheet cannot calculate with.
  return name === 'diameter'
    ? {
        key: name,
        heading: formatDiameterHeading(context),
        valueType: 'number',
        getValue: record =>
          calculateReportedDiameter(
            Number(getFieldValue(record, 'girthCm')),
            context,
          ),
      }
    : {
        key: name,
        heading: formatFieldLabel(name, context),
        valueType: 'text',
        getValue: record => formatValue(record, context),
      };
}

/** Returns the columns for every field in the definition of type, in display order. */
export function listExportColumns(
  type: RecordType,
  context: ReportContext,
): ExportColumn[] {
  const { derivedFields = [] } = getDefinition(type);
  return listReportedFields(type, context).flatMap(field => [
    ...(field.kind === 'location'
      ? createLocationColumns(field, context)
      : [createFieldColumn(field, context)]),
    ...derivedFields
      .filter(({ afterField }) => afterField === field.name)
      .map(derivedField => createDerivedColumn(derivedField, context)),
  ]);
}
