import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ListSelection } from '../../hooks/records/useRecordSelection';
import type { RecordListItem } from '../../repositories/records/recordListRepository';
import { sizes, spacing } from '../../theme/tokens';
import { CardList } from '../ui/CardList';
import { RecordCard } from './RecordCard';

const MIN_ROW_HEIGHT = sizes.thumbnail + 2 * spacing.md + spacing.gap;

interface RecordCardListProps {
  items: readonly RecordListItem[];
  selection: ListSelection;
  /** The least height of the window that other views take. */
  minInsetHeight?: number;
  renderDetails?(record: RecordListItem['record']): ReactNode;
  onEndReached(): void;
}

/**
 * A CardList of selectable records. FlashList needs several layout passes for its rows, so the
 * first screen of them is part of its header, and it receives the others at the first scroll.
 */
export function RecordCardList({
  items,
  selection,
  minInsetHeight = 0,
  renderDetails,
  onEndReached,
  children,
}: PropsWithChildren<RecordCardListProps>) {
  const { height } = useWindowDimensions();
  const [hasScrolled, setHasScrolled] = useState(false);
  const leadingCount = Math.ceil((height - minInsetHeight) / MIN_ROW_HEIGHT);
  const laterItems = items.slice(leadingCount);
  const renderCard = (
    { record, firstPhotoId }: RecordListItem,
    key?: string,
  ) => (
    <RecordCard
      key={key}
      record={record}
      firstPhotoId={firstPhotoId}
      {...selection.getCardProps(record.id)}
    >
      {renderDetails?.(record)}
    </RecordCard>
  );
  return (
    <CardList
      items={hasScrolled ? laterItems : []}
      getKey={({ record }) => record.id}
      renderCard={renderCard}
      onScroll={() => setHasScrolled(true)}
      onEndReached={hasScrolled ? onEndReached : undefined}
    >
      {children}
      {items
        .slice(0, leadingCount)
        .map(item => renderCard(item, item.record.id))}
      {!hasScrolled && (
        <View style={{ height: laterItems.length * MIN_ROW_HEIGHT }} />
      )}
    </CardList>
  );
}
