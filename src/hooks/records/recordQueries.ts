import { useServices } from '../../context/ServicesContext';
import type { RecordType } from '../../domain/records/record';
import {
  countRecordsByType,
  loadRecordWithPhotos,
} from '../../repositories/records/recordRepository';
import { defineQuery } from '../useDatabaseQuery';
import { useFocusedQuery } from '../useFocusedQuery';

export const getRecordQuery = defineQuery(
  'recordWithPhotos',
  loadRecordWithPhotos,
);
export const getRecordCountsQuery = defineQuery(
  'recordCounts',
  countRecordsByType,
);

export function useRecordCounts() {
  return useFocusedQuery(getRecordCountsQuery(useServices().database));
}

/** False while the counts load. It renders the caller again only when the answer changes. */
export function useHasNoRecords(recordType: RecordType): boolean {
  const { data = false } = useFocusedQuery({
    ...getRecordCountsQuery(useServices().database),
    select: counts => counts[recordType] === 0,
  });
  return data;
}
