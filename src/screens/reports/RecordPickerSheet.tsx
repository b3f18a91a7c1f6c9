import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RecordCard } from '../../components/records/RecordCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { SearchBox } from '../../components/ui/SearchBox';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import {
  loadNextPage,
  useRecordPages,
} from '../../hooks/records/useRecordPages';
import { RECORD_ICONS, spacing } from '../../theme/tokens';

interface RecordPickerSheetProps {
  selection: RecordSelection;
  onPick(recordId: string): void;
  onClose(): void;
}

export function RecordPickerSheet({
  selection,
  onPick,
  onClose,
}: RecordPickerSheetProps) {
  const { t } = useFormatContext();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const pagesQuery = useRecordPages({ ...selection, searchText });
  return (
    <Sheet title={t('reports.chooseRecordTitle')} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox
          value={typedText}
          onChange={setTypedText}
          testID="record-search"
        />
      </View>
      <QueryState query={pagesQuery}>
        {items => (
          // FlashList needs a parent of fixed height, and a sheet takes the height of its content.
          <FlatList
            data={items}
            keyExtractor={({ record }) => record.id}
            renderItem={({ item: { record, firstPhotoId } }) => (
              <RecordCard
                record={record}
                firstPhotoId={firstPhotoId}
                onPress={onPick}
              />
            )}
            onEndReached={() => loadNextPage(pagesQuery)}
            ListEmptyComponent={
              <EmptyState
                icon={RECORD_ICONS[selection.type]}
                message={t(
                  searchText ? 'records.noMatches' : 'errors.reportEmpty',
                )}
              />
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  list: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
