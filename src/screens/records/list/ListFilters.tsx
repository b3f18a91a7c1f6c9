import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateRangeChips } from '../../../components/records/DateRangeChips';
import { DateRangeSheet } from '../../../components/records/DateRangeSheet';
import { Chip, ScrollRow } from '../../../components/ui/Chip';
import { SearchBox } from '../../../components/ui/SearchBox';
import { useFormatContext } from '../../../context/PreferencesContext';
import { toggleOption } from '../../../domain/collections';
import { formatFieldMatch } from '../../../domain/records/fieldMatch';
import { getDefinition, type RecordType } from '../../../domain/records/record';
import type { DateRange, Period } from '../../../domain/time/dateRange';
import { formatDateRange } from '../../../domain/time/formatDate';
import { useKeyboardInset } from '../../../hooks/ui/useKeyboardInset';
import type { RouteParameters } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';

export interface FilterInputs extends Omit<
  RouteParameters['RecordList'],
  'recordType' | 'dateRange'
> {
  searchText?: string;
  period?: Period;
}

interface ListFiltersProps {
  recordType: RecordType;
  inputs: FilterInputs;
  onChange(changes: FilterInputs): void;
}

export function ListFilters({
  recordType,
  inputs,
  onChange,
}: ListFiltersProps) {
  const context = useFormatContext();
  const { t, language } = context;
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const { searchText = '', period, statuses = [], fieldMatch, subset } = inputs;
  // The initial statuses come first, where they are in view.
  const [statusOptions] = useState(() => [
    ...new Set([
      ...statuses,
      ...(getDefinition(recordType).status?.options ?? []),
    ]),
  ]);
  const fixedRange = typeof period === 'object' ? period : undefined;
  const changePeriod = (value?: Period) => onChange({ period: value });
  // Above the keyboard, the pills would take the height of the first match.
  const isSearching = useKeyboardInset() > 0 && searchText !== '';

  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchBox
          value={searchText}
          onChange={text => onChange({ searchText: text })}
          testID="record-search"
        />
      </View>
      {!isSearching && (
        <>
          {/* The key scrolls the row back to a new pill. */}
          <ScrollRow key={JSON.stringify([fieldMatch, fixedRange])}>
            {subset && (
              <Chip
                isRemovable
                label={subset.label}
                color={recordType}
                onPress={() => onChange({ subset: undefined })}
                testID="filter-remove-subset"
              />
            )}
            {fieldMatch && (
              <Chip
                isRemovable
                label={formatFieldMatch(recordType, fieldMatch, context)}
                color={recordType}
                onPress={() => onChange({ fieldMatch: undefined })}
                testID="filter-remove-value"
              />
            )}
            {fixedRange && (
              <Chip
                isRemovable
                label={formatDateRange(fixedRange, language)}
                onPress={changePeriod}
                testID="filter-remove-dates"
              />
            )}
            <DateRangeChips
              value={period}
              onChange={changePeriod}
              onEdit={setEditedRange}
            />
          </ScrollRow>
          {statusOptions.length > 0 && (
            <ScrollRow>
              {statusOptions.map(status => (
                <Chip
                  key={status}
                  label={t(`options.${status}`)}
                  color={recordType}
                  selectionRole="checkbox"
                  isSelected={statuses.includes(status)}
                  onPress={() =>
                    onChange({
                      statuses: toggleOption(statusOptions, statuses, status),
                    })
                  }
                  testID={`filter-${status}`}
                />
              ))}
            </ScrollRow>
          )}
        </>
      )}
      {editedRange && (
        <DateRangeSheet
          initialValue={editedRange}
          onSubmit={changePeriod}
          onClose={() => setEditedRange(null)}
        />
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
