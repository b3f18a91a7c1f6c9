import type { FormatContext } from '../formatContext';
import { convertRecordToValues } from '../forms/draft';
import type { FormSectionName } from './definition';
import { formatRecordFields, type FormattedField } from './formatRecord';
import { getDefinition, type FieldRecord } from './record';

/** Returns the fields of record without unset "More details", and without those its form hides. */
export function listRelevantFields(
  record: FieldRecord,
  context: FormatContext,
): (FormattedField & { section?: FormSectionName })[] {
  const { fields, getFixedInputs } = getDefinition(record.type);
  const values = convertRecordToValues(record, context.girthUnit);
  const fixedInputs = getFixedInputs?.(values) ?? {};
  return formatRecordFields(record, context)
    .map(field => ({
      ...field,
      section: fields.find(({ name }) => name === field.name)?.section,
    }))
    .filter(
      ({ name, section }) =>
        !(name in fixedInputs) && (section !== 'more' || values[name]),
    );
}
