import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RecordCard } from '../../../components/records/RecordCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import type { RecordCluster } from '../../../domain/map/clusters';
import { loadNextPage } from '../../../hooks/records/useRecordPages';
import { listClusterRecordIds } from '../../../repositories/map/mapRecordRepository';
import { loadRecordWithPhotos } from '../../../repositories/records/recordRepository';
import { spacing } from '../../../theme/tokens';

const PAGE_LENGTH = 20;

/** Loads the records of cluster, newest first, one page at a time. */
function useClusterRecords(cluster: RecordCluster) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['clusterRecords', cluster],
    async queryFn({ pageParam }) {
      const recordIds = await listClusterRecordIds(database, cluster, {
        limit: PAGE_LENGTH,
        offset: pageParam,
      });
      return Promise.all(
        recordIds.map(recordId => loadRecordWithPhotos(database, recordId)),
      );
    },
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_LENGTH ? pages.length * PAGE_LENGTH : undefined,
    select: ({ pages }) => pages.flat().filter(item => item !== null),
  });
}

/** Lists records at one spot. It hides while one of them is open, and returns afterwards. */
export function ClusterSheet({
  cluster,
  onClose,
}: {
  cluster: RecordCluster;
  onClose(): void;
}) {
  const { t } = useFormatContext();
  const { navigate } = useNavigation();
  const recordsQuery = useClusterRecords(cluster);
  const openRecord = useCallback(
    (recordId: string) => navigate('RecordDetail', { recordId }),
    [navigate],
  );
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Sheet title={t('map.recordsAtSpot')} onClose={onClose}>
      <QueryState query={recordsQuery}>
        {items => (
          <FlatList
            data={items}
            keyExtractor={({ record }) => record.id}
            renderItem={({ item: { record, photos } }) => (
              <RecordCard
                record={record}
                firstPhotoId={photos[0]?.id ?? null}
                onPress={openRecord}
              />
            )}
            onEndReached={() => loadNextPage(recordsQuery)}
            ListEmptyComponent={
              <EmptyState
                icon="location-outline"
                message={t('map.noRecordsAtSpot')}
              />
            }
            contentContainerStyle={styles.content}
            testID="map-record-list"
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
});
