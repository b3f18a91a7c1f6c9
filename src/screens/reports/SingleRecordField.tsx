import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/records/RecordCard';
import { Button } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { getPeriodSelection } from '../../domain/reports/reportForm';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadRecordWithPhotos } from '../../repositories/recordRepository';
import { RecordPickerSheet } from './RecordPickerSheet';
import type { ReportFormProps } from './reportFormProps';

interface ChosenRecordProps {
  recordId: string;
  onPress(): void;
}

function ChosenRecord({ recordId, onPress }: ChosenRecordProps) {
  const { data } = useDatabaseQuery(
    'recordWithPhotos',
    loadRecordWithPhotos,
    recordId,
  );
  return data ? (
    <RecordCard
      record={data.record}
      firstPhotoId={data.photos[0]?.id ?? null}
      onPress={onPress}
      testID="report-record"
    />
  ) : null;
}

/** Narrows the report to one record, or shows the chosen one. */
export function SingleRecordField({ form, onChange }: ReportFormProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {form.recordId === undefined ? (
        <LinkRow
          icon="document-outline"
          title={t('reports.chooseRecord')}
          subtitle={t('reports.chooseRecordHint')}
          onPress={() => setIsPicking(true)}
          testID="report-choose-record"
        />
      ) : (
        <>
          <ChosenRecord
            recordId={form.recordId}
            onPress={() => setIsPicking(true)}
          />
          <Button
            label={t('reports.useAllRecords')}
            variant="plain"
            icon="list-outline"
            onPress={() => onChange({ recordId: undefined })}
            testID="report-all-records"
          />
        </>
      )}
      {isPicking && (
        <RecordPickerSheet
          selection={getPeriodSelection(form)}
          onPick={({ id }) => {
            setIsPicking(false);
            onChange({ recordId: id });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
