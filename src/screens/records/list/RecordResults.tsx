import { memo, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { DraftsLink } from '../../../components/records/DraftsLink';
import { RecordCardList } from '../../../components/records/RecordCardList';
import { QueryState } from '../../../components/ui/QueryState';
import {
  loadNextPage,
  useRecordPages,
} from '../../../hooks/records/useRecordPages';
import type { ListSelection } from '../../../hooks/records/useRecordSelection';
import type { RecordListItem } from '../../../repositories/records/recordListRepository';
import { sizes } from '../../../theme/tokens';
import { MatchCount, type MatchCountProps } from './MatchCount';

/** The header, search box, period chips, count and footer. */
const MIN_INSET_HEIGHT = 5 * sizes.touchTarget;

interface RecordResultsProps extends Omit<MatchCountProps, 'isPageLoaded'> {
  selection: ListSelection;
  emptyState: ReactNode;
}

interface RecordRowsProps extends RecordResultsProps {
  items: readonly RecordListItem[];
  /** False while items are still those of the previous filter. */
  isPageLoaded: boolean;
  onEndReached(): void;
}

const RecordRows = memo(function RecordRowsContent({
  filter,
  onNarrow,
  emptyState,
  isPageLoaded,
  ...listProps
}: RecordRowsProps) {
  // The key changes with the rows: FlashList throws when its rows are removed just after it mounts.
  const filterKey = JSON.stringify(filter);
  const [listKey, setListKey] = useState(filterKey);
  if (isPageLoaded && listKey !== filterKey) {
    setListKey(filterKey);
  }

  return (
    <RecordCardList
      // A new filter starts at the top of its results.
      key={listKey}
      {...listProps}
      minInsetHeight={MIN_INSET_HEIGHT}
    >
      <DraftsLink recordType={filter.type} />
      {listProps.items.length > 0 ? (
        <MatchCount
          isPageLoaded={isPageLoaded}
          filter={filter}
          onNarrow={onNarrow}
        />
      ) : (
        emptyState
      )}
    </RecordCardList>
  );
});

/** The records that match filter. Their loading renders neither the screen nor its filters. */
export function RecordResults(props: RecordResultsProps) {
  const pagesQuery = useRecordPages(props.filter);
  const loadMoreRows = useLatestCallback(() => loadNextPage(pagesQuery));
  return (
    <QueryState query={pagesQuery}>
      {items => (
        <RecordRows
          {...props}
          items={items}
          isPageLoaded={!pagesQuery.isPlaceholderData}
          onEndReached={loadMoreRows}
        />
      )}
    </QueryState>
  );
}
