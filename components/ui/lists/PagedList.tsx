import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isPermissionError } from '@/lib/http/apiError';
import { spacing } from '@/lib/theme';
import type { PagedQuery } from '@/store/api/paging';

import type { OptionalAction } from '../Action';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../FloatingButton';
import { GroupedCell } from './GroupedCell';
import { useRefreshControl } from './useRefreshControl';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { getVisibleData, QueryContent } from '../states/QueryContent';
import { RetryBanner } from '../states/RetryBanner';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  /** `rows` share a card, with dividers; `cards` draw their own `Card`; `plain` suits a sheet. */
  variant?: 'rows' | 'cards' | 'plain';
  /** Search and filter controls, fixed above the list. A list with no records hides them. */
  filters?: ReactNode;
  /** True while a search or filter applies, when an empty result means "no matches". */
  isFiltered?: boolean;
  /** Content that scrolls with the list, above its first item. */
  header?: ReactNode;
  emptyState: EmptyStateProps;
  /** The floating button, and the button of the empty state. */
  createAction?: OptionalAction;
  /** For a list with several row layouts, so that a row is recycled only into its own kind. */
  getItemType?: (item: Item) => string;
  /** True for an item that continues the row above it, with no divider between them. */
  isContinuation?: (item: Item) => boolean;
  /** Consecutive items with the same key form a section. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeader?: (firstItem: Item) => ReactNode;
}

/** A virtualised keyset list with its loading, empty, error and refresh states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  variant = 'rows',
  filters,
  isFiltered = false,
  header,
  emptyState,
  createAction,
  getItemType,
  isContinuation,
  getSectionKey,
  renderSectionHeader,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query);
  const hasNoRecords = items?.length === 0 && !isFiltered;
  const error = query.isFetching ? undefined : query.error;
  const isDenied = isPermissionError(query.error);
  const hidesFilters = hasNoRecords || (isDenied && !isFiltered);

  function isSameSection(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getSectionKey?.(item) === getSectionKey?.(neighbor);
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    const isFirst = !isSameSection(item, items?.[index - 1]);
    const isLast = !isSameSection(item, items?.[index + 1]);
    return (
      <View style={(variant === 'cards' || isLast) && styles.cellSpacing}>
        {isFirst && renderSectionHeader && (
          <View style={styles.sectionHeader}>{renderSectionHeader(item)}</View>
        )}
        {variant === 'cards' ? (
          renderItem(item)
        ) : (
          <GroupedCell isFirst={isFirst} isLast={isLast} hasDivider={!isContinuation?.(item)}>
            {renderItem(item)}
          </GroupedCell>
        )}
      </View>
    );
  }

  function renderEmptyState() {
    return isFiltered ? (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('common.states.noResultsTitle')}
        message={t('common.states.noResultsMessage')}
      />
    ) : (
      <EmptyState action={createAction && { icon: 'add', ...createAction }} {...emptyState} />
    );
  }

  return (
    <View style={styles.container}>
      {!!filters && <View style={[styles.filters, hidesFilters && styles.hidden]}>{filters}</View>}
      {items?.length ? (
        <>
          {!!error && (
            <View style={styles.filters}>
              <RetryBanner error={error} onRetry={query.refetch} />
            </View>
          )}
          <FlashList
            data={items}
            keyExtractor={(item) => String(item.id)}
            getItemType={getItemType}
            renderItem={renderCell}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator /> : null}
            onEndReached={query.fetchNextPage}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={variant === 'plain' ? undefined : styles.listContent}
          />
        </>
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.stateContent}
        >
          {!isDenied && header}
          <QueryContent query={query}>{renderEmptyState}</QueryContent>
        </ScrollView>
      )}
      {createAction && items && !hasNoRecords && <FloatingButton {...createAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  hidden: { display: 'none' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { paddingBottom: spacing.sm },
  cellSpacing: { paddingBottom: spacing.md },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  stateContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
