import type { ReactNode } from 'react';

import { isRetryableError, isTimeoutError } from '@/lib/http/apiError';

import { ErrorState } from './ErrorState';
import { RetryBanner } from './RetryBanner';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query result that the kit reads. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
  isCompact?: boolean;
  /** Replaces the skeleton. */
  loadingState?: ReactNode;
}

/** Returns the data to draw. Cached data outlasts an outage, but not a 403 or a 404. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return error && !isRetryableError(error) ? undefined : currentData;
}

/** Draws a query's loading and error states, and `children` once it has data. */
export function QueryContent<Data>({
  query,
  children,
  isCompact,
  loadingState,
}: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  const error = query.isFetching ? undefined : query.error;

  if (data === undefined) {
    // RTK Query defers an invalidation until the pending request ends, and then refetches at once.
    // Hiding a timeout during that refetch would show the loading state for a second timeout.
    return error || isTimeoutError(query.error) ? (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
        isCompact={isCompact}
      />
    ) : (
      (loadingState ?? <Skeleton rowCount={isCompact ? 2 : undefined} />)
    );
  }
  return (
    <>
      <RetryBanner error={error} onRetry={query.refetch} />
      {children(data)}
    </>
  );
}
