import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { RecordType } from '../../domain/records/record';
import {
  listMatchingIds,
  type RecordFilter,
} from '../../repositories/records/recordListRepository';

export type ListSelection = ReturnType<typeof useRecordSelection>;

/**
 * The selection mode of a list that shows the records of filter. Back ends it. A checked record
 * that filter hides is not in selectedIds, so no action reaches a record that is out of the list.
 */
export function useRecordSelection(
  filter: RecordFilter & { type: RecordType },
) {
  const { database } = useServices();
  const navigation = useNavigation();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const isSelecting = checkedIds !== null;
  const idsQuery = useQuery({
    queryKey: ['matchingIds', filter, isSelecting],
    queryFn: () => listMatchingIds(database, filter),
    enabled: isSelecting,
    structuralSharing: false,
  });
  const matchingIds = idsQuery.data;
  const selectedIds = useMemo(
    () => matchingIds?.filter(id => checkedIds?.has(id)) ?? [],
    [matchingIds, checkedIds],
  );
  const endSelection = () => setCheckedIds(null);
  usePreventRemove(isSelecting, endSelection);

  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('RecordDetail', { recordId }),
    [navigation],
  );
  const toggleRecord = useCallback(
    (recordId: string) =>
      setCheckedIds(currentIds => {
        const ids = new Set(currentIds);
        return ids.delete(recordId) ? ids : ids.add(recordId);
      }),
    [],
  );

  return {
    recordType: filter.type,
    isSelecting,
    selectedIds,
    /** Undefined until they have loaded. */
    matchingIds,
    error: idsQuery.error,
    selectIds: (ids: readonly string[]) => setCheckedIds(new Set(ids)),
    endSelection,
    /** Returns the props of the RecordCard of recordId. */
    getCardProps: (recordId: string) => ({
      isSelected: checkedIds?.has(recordId),
      onPress: isSelecting ? toggleRecord : openRecord,
      onLongPress: toggleRecord,
    }),
  };
}
