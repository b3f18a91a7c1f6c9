import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { createTourEndValues } from '../../domain/diary/tourTimes';
import {
  describeTrack,
  formatClockTime,
  listTrackWarnings,
} from '../../domain/patrol/describeTrack';
import { getEntrySpan, fitTrackToEntry } from '../../domain/patrol/patrolEntry';
import { summarizeTrack } from '../../domain/patrol/storedTrack';
import { findIdleStartMs, type Track } from '../../domain/patrol/track';
import type { RecordFormState } from '../../hooks/forms/useRecordForm';

/** Heads a patrol's diary form: what GPS measured, and an earlier end after a long rest. */
export function PatrolEntryPanel({
  form,
  startedAt,
  track,
}: {
  form: RecordFormState;
  startedAt: string;
  track: Track;
}) {
  const { t } = useFormatContext();
  const { startMs, endMs } = useWatch({
    control: form.control,
    compute: values => getEntrySpan(values, startedAt),
  });
  const { summary, idleStartMs } = useMemo(() => {
    const trimmedTrack = fitTrackToEntry(track, { startMs, endMs });
    return {
      summary: summarizeTrack(trimmedTrack),
      idleStartMs: findIdleStartMs({ ...trimmedTrack, endMs }),
    };
  }, [track, startMs, endMs]);
  const proposedEnd =
    idleStartMs === null || form.source.savedRecord
      ? null
      : createTourEndValues(form.getValues(), new Date(idleStartMs));
  const lines = [describeTrack(summary, t)];
  if (summary.endMs < track.endMs) {
    lines.push(t('patrol.trimmed', { time: formatClockTime(summary.endMs) }));
  }
  return (
    <>
      {proposedEnd && (
        <Banner
          tone="warning"
          message={t('patrol.idle', { time: proposedEnd.endTime })}
          testID="patrol-idle"
        >
          <Button
            label={t('patrol.endAt', { time: proposedEnd.endTime })}
            onPress={() => form.changeFields(proposedEnd)}
            testID="patrol-end-at-rest"
          />
        </Banner>
      )}
      <Banner
        tone={listTrackWarnings(summary, t).length > 0 ? 'warning' : 'info'}
        message={lines.join('\n')}
        testID="patrol-summary"
      />
    </>
  );
}
