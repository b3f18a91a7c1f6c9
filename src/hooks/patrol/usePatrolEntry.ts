import { skipToken, useQuery } from '@tanstack/react-query';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import {
  derivePatrolInputs,
  type PatrolData,
} from '../../domain/patrol/patrolEntry';
import type { StoredTrack } from '../../domain/patrol/storedTrack';
import type { FormValues } from '../../domain/records/definition';
import { getTourPeriod } from '../../domain/diary/tourTimes';
import { getLocalDate } from '../../domain/time/dateTime';
import { listWorkRecords } from '../../repositories/diary/diaryRepository';
import type { AppServices } from '../../services/appServices';
import { loadWholeTrack } from '../../services/patrol/trackStore';
import type { FormSource } from '../forms/useFormSource';

async function loadPatrolData(
  services: AppServices,
  storedTrack: StoredTrack,
): Promise<PatrolData> {
  const { startedAt } = storedTrack;
  const longestPeriod = getTourPeriod({
    date: getLocalDate(startedAt),
    endTime: '23:59',
    endsNextDay: true,
  });
  return {
    startedAt,
    track: await loadWholeTrack(services, storedTrack),
    records: await listWorkRecords(services.database, longestPeriod),
  };
}

/** Loads the patrol of a diary form, if it has one, so that its inputs follow its times. */
export function usePatrolEntry({ draft, savedRecord }: FormSource) {
  const services = useServices();
  const formatContext = useFormatContext();
  const storedTrack =
    savedRecord?.type === 'tourDiary' ? savedRecord.track : draft.track;
  const { data: patrol } = useQuery({
    queryKey: ['patrolData', storedTrack?.id],
    queryFn: storedTrack
      ? () => loadPatrolData(services, storedTrack)
      : skipToken,
    staleTime: 'static',
  });
  return {
    patrol,
    hasTrack: storedTrack !== undefined,
    deriveInputs: (changes: FormValues, values: FormValues) =>
      patrol ? derivePatrolInputs(patrol, changes, values, formatContext) : {},
  };
}
