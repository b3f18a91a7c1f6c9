import { Keyboard, StyleSheet } from 'react-native';
import { MutedText } from '../../../components/ui/AppText';
import { Chip, WrapRow } from '../../../components/ui/Chip';
import { useFormatContext } from '../../../context/PreferencesContext';
import { parseTextInput } from '../../../domain/fields/textCodecs';
import type { FieldName } from '../../../domain/records/definition';
import {
  formatFieldMatch,
  type FieldMatch,
} from '../../../domain/records/fieldMatch';
import type { RecordType } from '../../../domain/records/record';
import { useRecordCounts } from '../../../hooks/records/recordQueries';
import { useMatchCount } from '../../../hooks/records/useRecordPages';
import type { RecordFilter } from '../../../repositories/records/recordListRepository';

const PLACE_FIELD_NAMES: Partial<Record<RecordType, FieldName>> = {
  tree: 'compartment',
  sighting: 'placeName',
  livestockKill: 'village',
};

export interface MatchCountProps {
  filter: RecordFilter & { type: RecordType };
  /** Counting reads every match, so it waits until the first page of filter has loaded. */
  isPageLoaded: boolean;
  /** Replaces the search with fieldMatch. */
  onNarrow(fieldMatch: FieldMatch): void;
}

function CountText({ count }: { count: number | undefined }) {
  const { t } = useFormatContext();
  return (
    <MutedText variant="smallStrong" aria-live="polite" testID="match-count">
      {count === undefined
        ? t('common.loading')
        : t('lists.matchCount', { count })}
    </MutedText>
  );
}

function TotalCount({ recordType }: { recordType: RecordType }) {
  return <CountText count={useRecordCounts().data?.[recordType]} />;
}

/** A search for 12 also finds tree #12 and compartment 120, so the exact place is offered beside the count. */
function FilteredCount({ filter, isPageLoaded, onNarrow }: MatchCountProps) {
  const context = useFormatContext();
  const { t } = context;
  const name = PLACE_FIELD_NAMES[filter.type];
  const value = parseTextInput(filter.searchText ?? '');
  const fieldMatch =
    name && value && !filter.fieldMatch ? { name, value } : null;
  const count = useMatchCount(isPageLoaded ? filter : null);
  const exactCount = useMatchCount(
    isPageLoaded && fieldMatch ? { ...filter, fieldMatch } : null,
  );
  return (
    <WrapRow style={styles.row}>
      <CountText count={count} />
      {fieldMatch && Boolean(exactCount) && (
        <Chip
          label={t('lists.only', {
            filter: formatFieldMatch(filter.type, fieldMatch, context),
          })}
          icon="filter-outline"
          color={filter.type}
          onPress={() => {
            Keyboard.dismiss();
            onNarrow(fieldMatch);
          }}
          testID="filter-exact"
        />
      )}
    </WrapRow>
  );
}

/** Without a condition it shows the count that Home has already loaded. */
export function MatchCount(props: MatchCountProps) {
  const { type, ...conditions } = props.filter;
  return Object.values(conditions).some(Boolean) ? (
    <FilteredCount {...props} />
  ) : (
    <TotalCount recordType={type} />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'space-between' },
});
