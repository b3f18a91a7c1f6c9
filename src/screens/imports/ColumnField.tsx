import { DateTimeField } from '../../components/forms/DateFields';
import { PickerField } from '../../components/forms/PickerField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useFormatContext } from '../../context/PreferencesContext';
import { LENGTH_UNITS, type LengthUnit } from '../../domain/fields/lengthCodec';
import {
  assignColumn,
  getColumnUnit,
  type ColumnMapping,
} from '../../domain/imports/columnMapping';
import { formatExcerpt } from '../../domain/imports/describeIssues';
import {
  allowsConstant,
  formatColumnLabel,
  type ImportColumn,
} from '../../domain/imports/importColumns';
import {
  getColumnName,
  HEADING_SEARCH_ROW_COUNT,
  type SheetRow,
} from '../../domain/imports/sheet';
import type { InputField, OptionValue } from '../../domain/records/definition';

export interface MappingProps {
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

type FieldMappingProps = MappingProps & { field: InputField };

/** Renders nothing unless field is a length with a column. */
export function UnitField({ field, mapping, onChange }: FieldMappingProps) {
  const { t, language } = useFormatContext();
  const { name } = field;
  const unit = getColumnUnit(mapping, field);
  return unit === undefined ? null : (
    <PickerField<LengthUnit | ''>
      name={`unit-${name}`}
      label={t('imports.unit', {
        label: formatColumnLabel({ key: name, field }, language),
      })}
      value={unit ?? ''}
      options={LENGTH_UNITS.map(value => ({
        value,
        label: t(`lengthUnits.${value}`),
      }))}
      onChange={newUnit =>
        onChange({
          ...mapping,
          units: { ...mapping.units, [name]: newUnit || undefined },
        })
      }
      error={unit ? undefined : t('errors.unitMissing')}
      hasEmptyOption={!unit}
    />
  );
}

function ConstantField({ field, mapping, onChange }: FieldMappingProps) {
  const { t, language } = useFormatContext();
  const { name } = field;
  const { control } = field.codec;
  const props = {
    name: `constant-${name}`,
    label: t('imports.constantLabel', {
      label: formatColumnLabel({ key: name, field }, language),
    }),
    value: mapping.constants[name] ?? '',
    onChange: (value: string | boolean) =>
      onChange({
        ...mapping,
        constants: { ...mapping.constants, [name]: String(value) },
      }),
  };
  switch (control.type) {
    case 'picker':
    case 'chips':
      return (
        <PickerField
          {...props}
          options={control.options.map(value => ({
            value,
            label: t(`options.${value}`),
          }))}
          hasEmptyOption
        />
      );
    case 'switch':
      return <SwitchField {...props} value={props.value === 'true'} />;
    case 'date':
    case 'dateTime':
    case 'time':
      return (
        <DateTimeField
          {...props}
          mode={control.type === 'time' ? 'time' : 'date'}
        />
      );
    default:
      return <TextField {...props} />;
  }
}

/** Chooses where one value comes from: a column, one value for all rows, or nowhere. */
export function ColumnField({
  column,
  rows,
  ...props
}: MappingProps & { column: ImportColumn; rows: readonly SheetRow[] }) {
  const { t, language } = useFormatContext();
  const { mapping, onChange } = props;
  const { key, field, partName } = column;
  const columnIndex = mapping.columnIndexes[key];
  const hasConstant = key in mapping.constants;
  const sampleRows = rows.slice(
    mapping.headingRowIndex + 1,
    2 * HEADING_SEARCH_ROW_COUNT,
  );
  const columnCount = Math.max(
    mapping.headings.length,
    ...sampleRows.map(({ cells }) => cells.length),
  );
  const text = formatExcerpt([
    sampleRows.map(({ cells }) => cells[columnIndex ?? -1]).find(Boolean),
  ]);
  const noColumnLabel = field?.defaultValue
    ? t('imports.defaultValue', {
        value: t(`options.${field.defaultValue as OptionValue}`),
      })
    : t('imports.noColumn');
  return (
    <>
      <PickerField
        name={`column-${key}`}
        label={formatColumnLabel(column, language)}
        hint={text && t('imports.example', { text })}
        value={hasConstant ? 'constant' : String(columnIndex ?? 'none')}
        options={[
          { value: 'none', label: noColumnLabel },
          ...(allowsConstant(column)
            ? [{ value: 'constant', label: t('imports.constant') }]
            : []),
          ...Array.from({ length: columnCount }, (_, index) => ({
            value: String(index),
            label: `${getColumnName(index)}: ${formatExcerpt([mapping.headings[index] || sampleRows[0]?.cells[index]])}`,
          })),
        ]}
        onChange={source =>
          onChange(
            assignColumn(
              mapping,
              key,
              source === 'none' || source === 'constant'
                ? source
                : Number(source),
            ),
          )
        }
      />
      {field && hasConstant && <ConstantField {...props} field={field} />}
      {field && !partName && <UnitField {...props} field={field} />}
    </>
  );
}
