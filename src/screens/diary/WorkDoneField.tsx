import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  mergeWorkSummary,
  removeLostRecords,
} from '../../domain/diary/summarizeWork';
import type { FormValues } from '../../domain/records/definition';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listTourRecords } from '../../repositories/diary/diaryRepository';
import { RecordField } from '../records/form/RecordField';
import type { RecordFieldProps } from '../records/form/TypedField';

interface WorkDoneFieldProps extends RecordFieldProps {
  /** With a track, derivePatrolInputs makes the summary follow the times. */
  hasTrack: boolean;
}

/**
 * Work done, with an offer to list the tour's records while its summary of them is not current.
 * A record leaves the summary when another date or time takes it out of the tour.
 */
export function WorkDoneField({ hasTrack, ...props }: WorkDoneFieldProps) {
  const { form } = props;
  const workDone = String(
    useWatch({ control: form.control, name: 'workDone' }),
  );
  const formatContext = useFormatContext();
  const tour = useWatch({
    control: form.control,
    compute: ({ date, startTime, endTime, endsNextDay }: FormValues) => ({
      id: form.source.draft.recordId,
      date,
      startTime,
      endTime,
      endsNextDay,
    }),
  });
  const { data: records } = useDatabaseQuery(
    'tourRecords',
    listTourRecords,
    tour,
  );
  const mergedText = useMemo(
    () => records && mergeWorkSummary(workDone, records, formatContext),
    [workDone, records, formatContext],
  );

  const previousRecordsRef = useRef(records);
  const followRecords = useEffectEvent(() => {
    if (!records || hasTrack) {
      return;
    }
    const text = removeLostRecords(
      workDone,
      previousRecordsRef.current ?? [],
      records,
      formatContext,
    );
    previousRecordsRef.current = records;
    if (text !== workDone) {
      form.changeFields({ workDone: text });
    }
  });
  useEffect(() => followRecords(), [records]);

  return (
    <RecordField {...props}>
      {mergedText !== undefined && mergedText !== workDone.trim() && (
        <Chip
          label={formatContext.t('workSummary.add')}
          icon="add"
          onPress={() => form.changeFields({ workDone: mergedText })}
          testID="tour-add-summary"
        />
      )}
    </RecordField>
  );
}
