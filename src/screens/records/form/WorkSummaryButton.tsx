import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { useFormatContext } from '../../../context/PreferencesContext';
import { getTourPeriod } from '../../../domain/forms/tourTimes';
import { summarizeWork } from '../../../domain/records/summarizeWork';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listWorkRecords } from '../../../repositories/tourRepository';

interface WorkSummaryButtonProps {
  form: RecordFormState;
  workDone: string;
}

/** Appends the day's other records to Work done. It is hidden when there is nothing to add. */
export function WorkSummaryButton({ form, workDone }: WorkSummaryButtonProps) {
  const formatContext = useFormatContext();
  const period = useWatch({ control: form.control, compute: getTourPeriod });
  const { data: records } = useDatabaseQuery(
    'workRecords',
    listWorkRecords,
    period,
  );
  const lines = useMemo(
    () => summarizeWork(records ?? [], formatContext),
    [records, formatContext],
  );
  const newLines = lines.filter(line => !workDone.includes(line));
  return (
    newLines.length > 0 && (
      <Button
        label={formatContext.t('workSummary.add')}
        icon="add"
        variant="secondary"
        onPress={() =>
          form.changeFields({
            workDone: [workDone.trimEnd(), ...newLines].join('\n').trimStart(),
          })
        }
        testID="tour-add-summary"
      />
    )
  );
}
