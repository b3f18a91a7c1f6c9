import isEqual from 'fast-deep-equal';
import { cacheResults } from '../collections';
import type { CellContext } from '../fields/codec';
import { getIssueError, type IssueError } from '../forms/formSchema';
import type { ParseResult } from '../parsing/parseResult';
import type { FieldName, InputField } from '../records/definition';
import { deriveRecord } from '../records/deriveRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordFields,
} from '../records/record';
import {
  getColumnUnit,
  isOwnExport,
  type ColumnMapping,
} from './columnMapping';
import {
  allowsConstant,
  listFieldColumns,
  listImportFields,
} from './importColumns';
import type { CellContexts } from './inspectColumns';
import type { SheetRow } from './sheet';
import { TYPE_RULES, type RowTexts } from './typeRules';

const FORMULA_ERROR_PATTERN =
  /^#(#+|N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;
/** What is left of Gujarati in a file that was not saved as UTF-8. */
const LOST_TEXT_PATTERN = /\uFFFD|^\?\?[? .]*$/;
const NUMBER_CONTROL_TYPES = ['decimal', 'numeric', 'count'];

export interface RowIssue extends IssueError {
  name: FieldName;
}

/** Returns a function that reads field from a row, or gives undefined when its cells are blank. */
function createFieldParser(
  field: InputField,
  mapping: ColumnMapping,
  cellContexts: CellContexts,
) {
  const { name, codec } = field;
  const columnIndex = mapping.columnIndexes[name] ?? -1;
  const partColumns = listFieldColumns(field).flatMap(({ key, partName }) =>
    partName && mapping.columnIndexes[key] !== undefined
      ? { key, partName }
      : [],
  );
  const context = {
    ...cellContexts[name],
    unit: getColumnUnit(mapping, field),
  };
  const isNumber = NUMBER_CONTROL_TYPES.includes(codec.control.type);
  const constant = allowsConstant({ key: name, field })
    ? mapping.constants[name]?.trim()
    : undefined;
  const isExact = isOwnExport(mapping);

  function parseCell(
    text: string,
    parts: CellContext['parts'] = {},
  ): ParseResult<unknown> {
    if (LOST_TEXT_PATTERN.test(text)) {
      return { ok: false, errorCode: 'cellTextLost' };
    }
    if (!isExact && FORMULA_ERROR_PATTERN.test(text)) {
      return { ok: false, errorCode: 'cellFormulaError' };
    }
    return (
      codec.parseCell?.(text, { ...context, parts }) ??
      codec.parseInput(text, { girthUnit: 'cm' })
    );
  }

  const parseRepeatedCell = cacheResults(parseCell);
  return (texts: RowTexts, row: SheetRow): ParseResult<unknown> | undefined => {
    const text = texts[name] ?? constant;
    if (text && isNumber && row.mergedIndexes?.includes(columnIndex)) {
      return { ok: false, errorCode: 'cellMergedNumber' };
    }
    let parts: CellContext['parts'] | undefined;
    for (const { key, partName } of partColumns) {
      if (texts[key]) {
        parts ??= {};
        parts[partName] = texts[key];
      }
    }
    if (parts) {
      return parseCell(text ?? '', parts);
    }
    return text ? parseRepeatedCell(text) : undefined;
  };
}

/** Returns a function that gives a row's validated fields with their derived values, or else its issues. */
export function createRegisterRowParser(
  mapping: ColumnMapping,
  cellContexts: CellContexts,
) {
  const { type } = mapping;
  const { schema, deriveValues } = getDefinition(type);
  const isExact = isOwnExport(mapping);
  const { completeValues, inferValues } = TYPE_RULES[type];
  const fields = listImportFields(type);
  const parsers = fields.map(field => ({
    name: field.name,
    parseField: createFieldParser(field, mapping, cellContexts),
  }));
  const defaultValues = Object.fromEntries([
    ['location', null],
    ...fields.flatMap(({ name, defaultValue }) =>
      defaultValue ? [[name, defaultValue]] : [],
    ),
  ]);
  // The rules of a type can replace a value, which an export has already been through.
  const checkedFields = isExact || !deriveValues ? [] : fields;
  const getHeading = (name: FieldName) =>
    mapping.headings[mapping.columnIndexes[name] ?? -1] ?? '';

  return (texts: RowTexts, row: SheetRow): RecordFields | RowIssue[] => {
    const values: Record<string, unknown> = {};
    const issues: RowIssue[] = [];
    for (const { name, parseField } of parsers) {
      const result = parseField(texts, row);
      if (result && !result.ok) {
        issues.push({ name, errorCode: result.errorCode });
      } else if (result?.value !== undefined) {
        values[name] = result.value;
      }
    }
    const { data, error } = schema.safeParse({
      ...defaultValues,
      ...(!isExact && inferValues?.(values, getHeading)),
      ...(completeValues?.(values) ?? values),
    });
    for (const issue of error?.issues ?? []) {
      const name = issue.path[0] as FieldName;
      if (!issues.some(other => other.name === name)) {
        issues.push({ name, ...getIssueError(issue) });
      }
    }
    if (!data || issues.length > 0) {
      return issues;
    }
    const { record, conflicts } = deriveRecord(
      { ...data, type } as FieldRecord,
      undefined,
      '',
    );
    for (const field of checkedFields) {
      if (
        values[field.name] &&
        !isEqual(getFieldValue(data, field), getFieldValue(record, field))
      ) {
        conflicts.push({ name: field.name, errorCode: 'cellConflict' });
      }
    }
    return conflicts.length > 0 ? conflicts : record;
  };
}
