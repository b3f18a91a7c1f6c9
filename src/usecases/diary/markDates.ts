import { v4 as createUuid } from 'uuid';
import type { MarkKind } from '../../domain/diary/dayKinds';
import { toAppError } from '../../domain/errors';
import { MARK_VALUES } from '../../domain/records/tourDiary';
import { listDiaryEntries } from '../../repositories/diary/diaryRepository';
import type { AppServices } from '../../services/appServices';
import {
  applyRecordInputs,
  type RecordInput,
} from '../../services/records/applyRecordInputs';
import { runUndoableTransaction } from '../../services/storage/undo';

interface DateMarking {
  dates: readonly string[];
  dayKind: MarkKind;
}

/**
 * Gives each of dates the kind dayKind, and returns the id of the Undo.
 * A marked date keeps its note and photos, and a tour is never changed.
 */
export function markDates(
  { database }: AppServices,
  { dates, dayKind }: DateMarking,
): Promise<string> {
  const isLeave = dayKind === 'leave';
  return runUndoableTransaction(database, async sql => {
    const sortedDates = [...new Set(dates)].sort();
    const entries = await listDiaryEntries(
      sql,
      sortedDates[0] ?? '',
      sortedDates.at(-1),
    );
    const inputs = sortedDates.flatMap((date): RecordInput[] => {
      const dateEntries = entries.filter(entry => entry.date === date);
      const ids = dateEntries[0]
        ? dateEntries.map(({ id }) => id)
        : [createUuid()];
      const fields = { ...MARK_VALUES, date, dayKind, isLeave };
      return dateEntries.some(entry => entry.dayKind === 'tour')
        ? []
        : ids.map(id => ({ id, type: 'tourDiary', fields }));
    });
    await applyRecordInputs(sql, inputs);
  }).catch(error => {
    throw toAppError(error, 'saveFailed');
  });
}
