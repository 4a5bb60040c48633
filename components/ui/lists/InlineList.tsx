import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/store/api/paging';

import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryContent } from '../states/QueryContent';

interface InlineListProps<Item> {
  query: PagedQuery<Item>;
  emptyState: EmptyStateProps;
  /** Absent in the footer of a `ScrollList` that draws the items. */
  children?: (items: Item[]) => ReactNode;
}

/** A keyset list inside a scrolling screen. A button loads the next page. */
export function InlineList<Item>({ query, emptyState, children }: InlineListProps<Item>) {
  const { t } = useTranslation();

  return (
    <QueryContent query={query} isCompact>
      {(items) =>
        items.length === 0 ? (
          <Card>
            <EmptyState isCompact {...emptyState} />
          </Card>
        ) : (
          <>
            {children?.(items)}
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('common.actions.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </>
        )
      }
    </QueryContent>
  );
}
