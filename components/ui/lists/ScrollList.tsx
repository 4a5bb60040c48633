import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { useRefreshControl } from './useRefreshControl';
import type { QueryResult } from '../states/QueryContent';
import { RetryBanner } from '../states/RetryBanner';

interface ScrollListProps<Item> {
  /** The query of the content, for pull to refresh and the retry banner. */
  query: QueryResult<unknown>;
  header: ReactNode;
  items: Item[];
  /** Items have no gap between them, so that `GroupedCell`s can share a card. */
  renderItem: (item: Item, index: number) => ReactElement;
  getItemType?: (item: Item) => string;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A `ScrollContent` with a virtualised run of items between its `header` and `footer` cards. */
export function ScrollList<Item>({
  query,
  header,
  items,
  renderItem,
  getItemType,
  footer,
  onEndReached,
}: ScrollListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      getItemType={getItemType}
      ListHeaderComponent={
        <View style={[styles.cards, styles.header]}>
          {query.currentData !== undefined && !query.isFetching && (
            <RetryBanner error={query.error} onRetry={query.refetch} />
          )}
          {header}
        </View>
      }
      ListFooterComponent={<View style={styles.cards}>{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.xl },
  cards: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
});
