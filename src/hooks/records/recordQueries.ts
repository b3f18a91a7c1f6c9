import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { RecordType } from '../../domain/records/record';
import { loadRecordWithPhotos } from '../../repositories/records/recordRepository';
import { getRecordCountsQuery } from '../home/homeQueries';
import { defineQuery } from '../useDatabaseQuery';

export const getRecordQuery = defineQuery(
  'recordWithPhotos',
  loadRecordWithPhotos,
);

export function useRecordCounts() {
  return useQuery(getRecordCountsQuery(useServices().database));
}

/** False while the counts load. It renders the caller again only when the answer changes. */
export function useHasNoRecords(recordType: RecordType): boolean {
  const { data = false } = useQuery({
    ...getRecordCountsQuery(useServices().database),
    select: counts => counts[recordType] === 0,
  });
  return data;
}
