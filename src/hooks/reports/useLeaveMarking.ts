import { useRef, useState } from 'react';
import { deleteRecord } from '../../usecases/deleteRecord';
import { markLeave } from '../../usecases/markLeave';
import { useAction } from '../useAction';
import { useNotices } from '../useNotices';

/** Marks dates as leave. Undoing deletes only a record that this hook's instance created. */
export function useLeaveMarking(onChange: () => void) {
  const { showError } = useNotices();
  const markAction = useAction(markLeave);
  const undoAction = useAction(deleteRecord);
  /** Null marks an undone date. */
  const [recordIdsByDate, setRecordIdsByDate] = useState<
    Record<string, string | null>
  >({});
  const pendingDates = useRef(new Set<string>()).current;

  async function toggleLeave(date: string) {
    if (pendingDates.has(date)) {
      return;
    }
    pendingDates.add(date);
    try {
      const savedId = recordIdsByDate[date];
      const newId = savedId
        ? await undoAction.mutateAsync(savedId).then(() => null)
        : (await markAction.mutateAsync(date)).id;
      setRecordIdsByDate(current => ({ ...current, [date]: newId }));
      onChange();
    } catch (error) {
      showError(error);
    } finally {
      pendingDates.delete(date);
    }
  }

  return {
    /** Every date that was toggled, whether or not it is leave now. */
    toggledDates: Object.keys(recordIdsByDate),
    isLeave: (date: string) => Boolean(recordIdsByDate[date]),
    toggleLeave,
  };
}
