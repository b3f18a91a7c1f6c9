import { MESSAGES, type Language } from '../../i18n/messages';
import { createOptionCodec } from '../fields/choiceCodecs';
import type { CellPartName } from '../fields/codec';
import type { InputField } from '../records/definition';
import { getDefinition, type RecordType } from '../records/record';
import {
  getSourceHeadings,
  SOURCE_KEYS,
  type SourceKey,
} from '../reports/exportColumns';
import { TYPE_RULES } from './typeRules';

/** What one column of a register can hold. key is that of the export column. */
export interface ImportColumn {
  key: string;
  /** Absent for a column that says whose row it is. */
  field?: InputField;
  partName?: CellPartName;
}

/** Returns the input fields of type, and its status even when no form has it. */
export function listImportFields(type: RecordType): InputField[] {
  const { fields, status } = getDefinition(type);
  return fields.flatMap(field => {
    const { name } = field;
    if (field.deriveValue === undefined) {
      return {
        ...field,
        codec: TYPE_RULES[type].codecs?.[name] ?? field.codec,
      };
    }
    return name === status?.name
      ? { name, codec: createOptionCodec('picker', status.options) }
      : [];
  });
}

export function listFieldColumns(field: InputField): ImportColumn[] {
  const partColumns = (field.codec.partNames ?? []).map(partName => ({
    key: `${field.name}_${partName}`,
    field,
    partName,
  }));
  return [{ key: field.name, field }, ...partColumns];
}

export function listImportColumns(type: RecordType): ImportColumn[] {
  return [
    ...listImportFields(type).flatMap(listFieldColumns),
    ...SOURCE_KEYS.map(key => ({ key })),
  ];
}

/** A length has no unit in its label here, because the register decides the unit. */
export function formatColumnLabel(
  { key, field, partName }: ImportColumn,
  language: Language,
): string {
  const { common, fields, reports } = MESSAGES[language];
  if (!field) {
    return getSourceHeadings(language)[key as SourceKey];
  }
  const label = fields[field.name].replace(/ \(.*\)$/, '');
  if (!partName) {
    return label;
  }
  const { lat, lng, accuracyM, locationSource: source } = reports;
  const partLabel = { time: common.time, lat, lng, accuracyM, source }[
    partName
  ];
  return field.isRequired || field.name === 'location'
    ? partLabel
    : `${label}: ${partLabel}`;
}

/** False for a measurement and a location, which one value for all rows would invent. */
export function allowsConstant({ field, partName }: ImportColumn): boolean {
  return (
    field !== undefined &&
    !partName &&
    !['decimal', 'location'].includes(field.codec.control.type)
  );
}
