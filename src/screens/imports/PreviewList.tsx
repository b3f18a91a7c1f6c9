import { useMemo, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, MutedText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Chip, WrapRow } from '../../components/ui/Chip';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  describeIssues,
  formatExcerpt,
} from '../../domain/imports/describeIssues';
import type { RejectedRow } from '../../domain/imports/readRegister';
import type { SheetRow } from '../../domain/imports/sheet';
import { listFilledFields } from '../../domain/records/formatRecord';
import type { FieldRecord, RecordType } from '../../domain/records/record';
import type {
  ImportPreview,
  ImportRow,
} from '../../usecases/imports/previewImport';

/** What needs attention comes first. */
const GROUP_NAMES = [
  'rejectedRows',
  'doubtfulRows',
  'newRows',
  'staffRows',
  'knownRows',
  'skippedRows',
] as const;
type GroupName = (typeof GROUP_NAMES)[number];
type PreviewRow = ImportRow | RejectedRow | SheetRow;

function RecordLines({ type, row }: { type: RecordType; row: ImportRow }) {
  const context = useFormatContext();
  const { t } = context;
  const record = { ...row.fields, type } as FieldRecord;
  return (
    <>
      {row.author && (
        <ValueRow
          label={t('imports.staffName')}
          text={row.author.name || row.author.staffId}
        />
      )}
      {listFilledFields(record, context).map(({ name, label, text }) => (
        <ValueRow key={name} label={label} text={formatExcerpt([text])} />
      ))}
      {!record.location && <ValueRow label={t('fields.location')} text="" />}
      {row.warningCode && (
        <AppText variant="smallStrong" color="warning">
          {t(`importWarnings.${row.warningCode}`)}
        </AppText>
      )}
    </>
  );
}

function RowCard({ type, row }: { type: RecordType; row: PreviewRow }) {
  const context = useFormatContext();
  return (
    <Card gap="xs" testID="import-row">
      <MutedText variant="caption">
        {context.t('imports.row', { rowNumber: row.rowNumber })}
      </MutedText>
      {'fields' in row && <RecordLines type={type} row={row} />}
      {'cells' in row && (
        <AppText variant="small">{formatExcerpt(row.cells)}</AppText>
      )}
      {'issues' in row &&
        describeIssues(type, row, context).map(({ subject, reason }) => (
          <View key={subject + reason}>
            {subject ? (
              <AppText variant="smallStrong">{subject}</AppText>
            ) : null}
            <AppText variant="small" color="danger">
              {reason}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

/** Lists every row of the file by what will happen to it. children scroll with it, above the rows. */
export function PreviewList({
  preview,
  children,
}: PropsWithChildren<{ preview?: ImportPreview }>) {
  const { t } = useFormatContext();
  const [chosenName, setChosenName] = useState<GroupName>();
  const groups = useMemo(() => {
    const rowsByName: Partial<Record<GroupName, PreviewRow[]>> = {
      ...preview,
      doubtfulRows: preview?.newRows.filter(row => row.warningCode),
    };
    return GROUP_NAMES.map(name => ({
      name,
      rows: rowsByName[name] ?? [],
    })).filter(({ rows }) => rows.length > 0);
  }, [preview]);
  const shownGroup =
    groups.find(({ name }) => name === chosenName) ?? groups[0];
  return (
    <CardList
      items={shownGroup?.rows ?? []}
      getKey={row => String(row.rowNumber)}
      renderCard={row => (
        <>{preview && <RowCard type={preview.type} row={row} />}</>
      )}
    >
      {children}
      {groups.length > 0 && (
        <WrapRow role="radiogroup">
          {groups.map(({ name, rows }) => (
            <Chip
              key={name}
              label={`${t(`importGroups.${name}`)}: ${rows.length}`}
              color={name === 'rejectedRows' ? 'danger' : 'accent'}
              isSelected={name === shownGroup?.name}
              onPress={() => setChosenName(name)}
              testID={`import-${name}`}
            />
          ))}
        </WrapRow>
      )}
    </CardList>
  );
}
