import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { RecordCard } from '../../../components/records/RecordCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Sheet } from '../../../components/ui/Sheet';
import type { RecordCluster } from '../../../domain/map/clusters';
import type { FieldRecord } from '../../../domain/records/record';
import { useClusterRecords } from '../../../hooks/map/useClusterRecords';
import { spacing } from '../../../theme/tokens';
import { loadNextPage } from '../../../hooks/loadNextPage';

/** Lists records at one spot. It hides while one of them is open, and returns afterwards. */
export function ClusterSheet({
  cluster,
  onClose,
}: {
  cluster: RecordCluster;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const recordsQuery = useClusterRecords(cluster);
  const openRecord = useCallback(
    (record: FieldRecord) => navigate('RecordDetail', { recordId: record.id }),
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
