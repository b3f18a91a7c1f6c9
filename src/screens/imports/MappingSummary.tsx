import { useState } from 'react';
import { PickerField } from '../../components/forms/PickerField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  getColumnUnit,
  listUnusedIndexes,
  proposeMapping,
} from '../../domain/imports/columnMapping';
import { formatExcerpt } from '../../domain/imports/describeIssues';
import {
  formatColumnLabel,
  listImportColumns,
  listImportFields,
} from '../../domain/imports/importColumns';
import type { RegisterFile } from '../../domain/imports/sheet';
import { RECORD_TYPES } from '../../domain/records/record';
import { formatDate } from '../../domain/time/formatDate';
import type { ImportPreview } from '../../usecases/imports/previewImport';
import { UnitField, type MappingProps } from './ColumnField';
import { ColumnSheet } from './ColumnSheet';

const LONG_DATE_PATTERN = 'd MMMM yyyy';

interface MappingSummaryProps extends MappingProps {
  file: RegisterFile;
  preview?: ImportPreview;
}

/** How the file is read, with each question that only the user can answer. */
export function MappingSummary({
  file,
  mapping,
  preview,
  onChange,
}: MappingSummaryProps) {
  const { t, language } = useFormatContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sheets } = file;
  const { type, ambiguousKeys } = mapping;
  const { missingNames = [], dateDoubt } = preview ?? {};
  const headings = formatExcerpt(
    listUnusedIndexes(mapping).map(index => mapping.headings[index]),
  );

  function describeColumns(
    textKey: 'missingColumns' | 'ambiguousColumns',
    keys: readonly string[],
  ) {
    const labels = listImportColumns(type)
      .filter(({ key }) => keys.includes(key))
      .map(column => formatColumnLabel(column, language))
      .join(', ');
    return labels && t(`imports.${textKey}`, { labels });
  }

  const columnWarning = [
    describeColumns(
      'missingColumns',
      missingNames.filter(name => !ambiguousKeys.includes(name)),
    ),
    describeColumns('ambiguousColumns', ambiguousKeys),
  ]
    .join(' ')
    .trim();

  return (
    <>
      {file.fileName ? (
        <AppText variant="bodyStrong" numberOfLines={2}>
          {file.fileName}
        </AppText>
      ) : null}
      <PickerField
        name="importType"
        label={t('imports.recordType')}
        value={type}
        options={RECORD_TYPES.map(value => ({
          value,
          label: t(`recordTypes.${value}`),
        }))}
        onChange={newType =>
          onChange(proposeMapping(sheets, { type: newType }))
        }
      />
      {sheets.length > 1 && (
        <PickerField
          name="sheet"
          label={t('imports.sheet')}
          value={String(mapping.sheetIndex)}
          options={sheets.map(({ name }, index) => ({
            value: String(index),
            label: name,
          }))}
          onChange={index =>
            onChange(
              proposeMapping(sheets, { type, sheetIndex: Number(index) }),
            )
          }
        />
      )}
      {columnWarning ? (
        <Banner
          tone="warning"
          message={columnWarning}
          testID="import-column-warning"
        >
          <Button
            label={t('imports.chooseColumns')}
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
            testID="import-columns"
          />
        </Banner>
      ) : (
        <LinkRow
          icon="grid-outline"
          title={t('imports.columns')}
          subtitle={
            headings
              ? t('imports.unusedColumns', { headings })
              : t('imports.allColumnsUsed')
          }
          onPress={() => setIsSheetOpen(true)}
          testID="import-columns"
        />
      )}
      {listImportFields(type)
        .filter(
          field =>
            !isSheetOpen &&
            getColumnUnit({ ...mapping, units: {} }, field) === null,
        )
        .map(field => (
          <UnitField
            key={field.name}
            field={field}
            mapping={mapping}
            onChange={onChange}
          />
        ))}
      {dateDoubt?.date && dateDoubt.swappedDate && (
        <SegmentedField
          name="isDateSwapped"
          label={t('imports.dateQuestion', { rowNumber: dateDoubt.rowNumber })}
          hint={t('imports.dateHint')}
          value={String(mapping.isDateSwapped)}
          options={[dateDoubt.date, dateDoubt.swappedDate].map(
            (date, index) => ({
              value: String(index > 0),
              label: formatDate(date, language, LONG_DATE_PATTERN),
            }),
          )}
          onChange={answer =>
            onChange({ ...mapping, isDateSwapped: answer === 'true' })
          }
          isRequired
        />
      )}
      {isSheetOpen && (
        <ColumnSheet
          sheets={sheets}
          initialMapping={mapping}
          unresolvedKeys={[...missingNames, ...ambiguousKeys]}
          onClose={newMapping => {
            setIsSheetOpen(false);
            if (newMapping !== mapping) {
              onChange(newMapping);
            }
          }}
        />
      )}
    </>
  );
}
