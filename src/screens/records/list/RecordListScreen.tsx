import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftsLink } from '../../../components/records/DraftsLink';
import { RecordCard } from '../../../components/records/RecordCard';
import { AppText } from '../../../components/ui/AppText';
import { Button, FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import type { FieldRecord } from '../../../domain/records/record';
import { useRecordCounts } from '../../../hooks/useRecordCounts';
import { useRecordPages } from '../../../hooks/useRecordPages';
import type { RouteProps } from '../../../navigation/routes';
import type { RecordFilter } from '../../../repositories/recordListRepository';
import { RECORD_ICONS } from '../../../theme/recordIcons';
import { spacing } from '../../../theme/tokens';
import { ListFilters } from './ListFilters';
import { loadNextPage } from '../../../hooks/loadNextPage';

// FlashList otherwise keeps the old first row in view, which hides a new record above it.
const SCROLL_ANCHORING = { disabled: true };

export function RecordListScreen({
  route,
  navigation,
}: RouteProps<'RecordList'>) {
  const { t } = useTranslation();
  const { recordType, statuses } = route.params;
  const [filter, setFilter] = useState<RecordFilter>({
    type: recordType,
    statuses,
  });
  const appliedFilter = useDeferredValue(filter);
  const pagesQuery = useRecordPages(appliedFilter);
  const hasNoRecords = useRecordCounts().data?.[recordType] === 0;
  const openRecord = useCallback(
    ({ id }: FieldRecord) =>
      navigation.navigate('RecordDetail', { recordId: id }),
    [navigation],
  );

  const emptyState = hasNoRecords ? (
    <EmptyState icon={RECORD_ICONS[recordType]} message={t('records.empty')}>
      <AppText variant="small" color="mutedText" style={styles.hint}>
        {t('records.emptyHint')}
      </AppText>
    </EmptyState>
  ) : (
    <EmptyState icon="search-outline" message={t('records.noMatches')}>
      <Button
        label={t('records.clearFilters')}
        variant="secondary"
        onPress={() => setFilter({ type: recordType })}
        testID="filter-clear"
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t(`recordTypes.${recordType}`)}
      footer={
        <FooterButton
          label={t('common.add')}
          icon="add"
          onPress={() => navigation.navigate('RecordForm', { recordType })}
          testID="record-add"
        />
      }
      testID="record-list"
    >
      {!hasNoRecords && (
        <ListFilters
          recordType={recordType}
          filter={filter}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
      )}
      <QueryState query={pagesQuery}>
        {items => (
          <FlashList
            // A new filter starts at the top of its results.
            key={JSON.stringify(appliedFilter)}
            data={items}
            keyExtractor={({ record }) => record.id}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <RecordCard
                  record={item.record}
                  firstPhotoId={item.firstPhotoId}
                  onPress={openRecord}
                />
              </View>
            )}
            onEndReached={() => loadNextPage(pagesQuery)}
            onEndReachedThreshold={2}
            ListHeaderComponent={<DraftsLink recordType={recordType} />}
            ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  empty: { paddingTop: spacing.xxl },
  hint: { textAlign: 'center' },
  row: { paddingTop: spacing.sm },
});
