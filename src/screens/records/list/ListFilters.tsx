import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ScrollRow } from '../../../components/ui/Chip';
import { SearchBox } from '../../../components/ui/SearchBox';
import type { OptionValue } from '../../../domain/records/definition';
import { getDefinition, type RecordType } from '../../../domain/records/record';
import type { RecordFilter } from '../../../repositories/recordListRepository';
import { spacing } from '../../../theme/tokens';
import { DateFilter } from './DateFilter';
import { toggleOption } from '../../../domain/toggleOption';

interface ListFiltersProps {
  recordType: RecordType;
  filter: RecordFilter;
  onChange(changes: RecordFilter): void;
}

export function ListFilters({
  recordType,
  filter,
  onChange,
}: ListFiltersProps) {
  const { t } = useTranslation();
  const statusOptions = getDefinition(recordType).status?.options;
  const { statuses = [] } = filter;

  function toggleStatus(status: OptionValue) {
    onChange({ statuses: toggleOption(statusOptions ?? [], statuses, status) });
  }

  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchBox
          value={filter.searchText ?? ''}
          onChange={searchText => onChange({ searchText })}
          testID="record-search"
        />
      </View>
      <DateFilter
        color={recordType}
        value={filter.dateRange}
        onChange={dateRange => onChange({ dateRange })}
      />
      {statusOptions && (
        <ScrollRow>
          {statusOptions.map(status => (
            <Chip
              key={status}
              label={t(`options.${status}`)}
              color={recordType}
              selectionRole="checkbox"
              isSelected={statuses.includes(status)}
              onPress={() => toggleStatus(status)}
              testID={`filter-${status}`}
            />
          ))}
        </ScrollRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.sm,
    paddingTop: spacing.gap,
    paddingBottom: spacing.xs,
  },
  search: { paddingHorizontal: spacing.md },
});
