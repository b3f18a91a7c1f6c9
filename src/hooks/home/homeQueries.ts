import {
  QueriesObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import type { SqlExecutor } from '../../database/database';
import { PENDING_COMPENSATION_STATUSES } from '../../domain/records/livestockKill';
import { ACTIVE_RESCUE_STATUSES } from '../../domain/rescues/rescueStatus';
import { toLocalDate } from '../../domain/time/dateTime';
import { listPhotoSets } from '../../repositories/photos/photoSetRepository';
import {
  countMatchingRecords,
  loadRecordPage,
} from '../../repositories/records/recordListRepository';
import { countDayRecords } from '../../repositories/sharing/dayRepository';
import { loadTallyOfDate } from '../../repositories/trees/tallyRepository';
import { getBackupStatusQuery } from '../backup/useBackupStatus';
import { getDraftsQuery } from '../forms/useDrafts';
import { getProfileQuery } from '../profile/useProfile';
import { getRecordCountsQuery } from '../records/recordQueries';
import { defineQuery } from '../useDatabaseQuery';

const RECENT_RECORD_COUNT = 3;
export const INITIAL_PHOTO_SET_COUNT = 2;
export const PENDING_STATUSES = {
  rescue: ACTIVE_RESCUE_STATUSES,
  livestockKill: PENDING_COMPENSATION_STATUSES,
};
export type PendingRecordType = keyof typeof PENDING_STATUSES;

export const getDayCountQuery = defineQuery('dayRecordCount', countDayRecords);
export const getDayTallyQuery = defineQuery('tallyOfDate', loadTallyOfDate);

/** Loads one set beyond rowCount, which tells whether there are more. */
export const getPhotoSetsQuery = defineQuery(
  'photoSets',
  (sql, rowCount: number) => listPhotoSets(sql, rowCount + 1),
);

export const getPendingCountQuery = defineQuery(
  'pendingCount',
  (sql, type: PendingRecordType) =>
    countMatchingRecords(sql, { type, statuses: PENDING_STATUSES[type] }),
);

export const getRecentRecordsQuery = defineQuery('recentRecords', sql =>
  loadRecordPage(sql, {}, { limit: RECENT_RECORD_COUNT }),
);

/** Returns every query that Home runs when it mounts. */
export function listHomeQueries(sql: SqlExecutor) {
  const today = toLocalDate(new Date());
  return [
    getProfileQuery(sql),
    getRecordCountsQuery(sql),
    getDayCountQuery(sql, today),
    getPhotoSetsQuery(sql, INITIAL_PHOTO_SET_COUNT),
    getDraftsQuery(sql),
    getDayTallyQuery(sql, today),
    getPendingCountQuery(sql, 'rescue'),
    getPendingCountQuery(sql, 'livestockKill'),
    getBackupStatusQuery(sql),
    getRecentRecordsQuery(sql),
  ] as QueryObserverOptions[];
}

/**
 * Loads the data of Home, whose first render is then complete. Never rejects. The results stay
 * cached until the returned function is called, which the caller does once Home has mounted.
 */
export async function preloadHomeQueries(
  queryClient: QueryClient,
  sql: SqlExecutor,
): Promise<() => void> {
  const queries = listHomeQueries(sql);
  const releaseResults = new QueriesObserver(queryClient, queries).subscribe(
    () => undefined,
  );
  await Promise.all(queries.map(query => queryClient.prefetchQuery(query)));
  return releaseResults;
}
