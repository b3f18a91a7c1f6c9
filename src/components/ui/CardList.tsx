import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ScrollEndSpacer } from './Screen';

// FlashList otherwise keeps the old first row in view, which hides a new one above it.
const SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll' | 'onEndReached'
> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
}

/** A virtualised list that fills a Screen. children scroll with it, above the cards. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  children,
  ...listProps
}: PropsWithChildren<CardListProps<Item>>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderCard(item)}</View>
      )}
      {...listProps}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={styles.row}>{children}</View>}
      ListFooterComponent={ScrollEndSpacer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  row: { gap: spacing.gap, paddingBottom: spacing.gap },
});
