import { useState } from 'react';
import { MoreDetailsSection } from '../../components/forms/FormSection';
import { PickerField } from '../../components/forms/PickerField';
import { SwitchField } from '../../components/forms/SwitchField';
import { DoneSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  listUnusedIndexes,
  proposeMapping,
  type ColumnMapping,
} from '../../domain/imports/columnMapping';
import { formatExcerpt } from '../../domain/imports/describeIssues';
import {
  listImportColumns,
  type ImportColumn,
} from '../../domain/imports/importColumns';
import {
  HEADING_SEARCH_ROW_COUNT,
  type RegisterFile,
} from '../../domain/imports/sheet';
import { getDefinition } from '../../domain/records/record';
import { ColumnField } from './ColumnField';

interface ColumnSheetProps extends Pick<RegisterFile, 'sheets'> {
  initialMapping: ColumnMapping;
  /** The columns that need a choice. They come first. */
  unresolvedKeys: readonly string[];
  onClose(mapping: ColumnMapping): void;
}

/** Edits a copy of the mapping, so that a long register is checked again only once. */
export function ColumnSheet({
  sheets,
  initialMapping,
  unresolvedKeys,
  onClose,
}: ColumnSheetProps) {
  const { t } = useFormatContext();
  const [mapping, setMapping] = useState(initialMapping);
  const { type, sheetIndex } = mapping;
  const rows = sheets[sheetIndex]?.rows ?? [];
  const columns = listImportColumns(type).filter(
    ({ key, field }) =>
      key in initialMapping.columnIndexes ||
      !(key === 'recordId' || field?.isExportOnly),
  );
  const mainColumns = new Set([
    ...columns.filter(({ key }) => unresolvedKeys.includes(key)),
    ...columns.filter(
      ({ key, field, partName }) =>
        key in initialMapping.columnIndexes ||
        key === getDefinition(type).status?.name ||
        (field?.isRequired && !partName && key !== 'location'),
    ),
  ]);
  const renderColumn = (column: ImportColumn) => (
    <ColumnField
      key={column.key}
      column={column}
      rows={rows}
      mapping={mapping}
      onChange={setMapping}
    />
  );

  return (
    <DoneSheet
      title={t('imports.columns')}
      onClose={() => onClose(mapping)}
      doneTestID="import-columns-done"
    >
      <PickerField
        name="headingRow"
        label={t('imports.headingRow')}
        value={String(mapping.headingRowIndex)}
        options={[
          { value: '-1', label: t('imports.noHeadingRow') },
          ...rows
            .slice(0, HEADING_SEARCH_ROW_COUNT)
            .map(({ rowNumber, cells }, index) => ({
              value: String(index),
              label: `${rowNumber}: ${formatExcerpt(cells)}`,
            })),
        ]}
        onChange={index =>
          setMapping(
            proposeMapping(sheets, {
              type,
              sheetIndex,
              headingRowIndex: Number(index),
            }),
          )
        }
      />
      {[...mainColumns].map(renderColumn)}
      {listUnusedIndexes(mapping).length > 0 && (
        <SwitchField
          name="keepsUnusedColumns"
          label={t('imports.keepUnused')}
          value={mapping.keepsUnusedColumns}
          onChange={keepsUnusedColumns =>
            setMapping({ ...mapping, keepsUnusedColumns })
          }
        />
      )}
      <MoreDetailsSection isForcedOpen={false}>
        {columns.filter(column => !mainColumns.has(column)).map(renderColumn)}
      </MoreDetailsSection>
    </DoneSheet>
  );
}
