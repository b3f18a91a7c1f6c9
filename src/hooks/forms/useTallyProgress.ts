import type { Tally } from '../../domain/forms/tally';
import { loadTallyProgress } from '../../repositories/tallyRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useTallyProgress(tally: Tally | undefined) {
  const recordIds = tally?.recordIds ?? [];
  const { data } = useDatabaseQuery(
    'tallyProgress',
    loadTallyProgress,
    recordIds,
  );
  return data ?? { treeCount: recordIds.length, lastTrees: [] };
}
