import type { ReactNode } from 'react';

import { isRetryableError } from '@/lib/http/apiError';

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
}

/** Returns the data to draw. Cached data outlasts an outage, but not a 403 or a 404. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return error && !isRetryableError(error) ? undefined : currentData;
}

/** Draws a query's loading and error states, and `children` once it has data. */
export function QueryContent<Data>({ query, children, isCompact }: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  const error = query.isFetching ? undefined : query.error;

  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={query.refetch} isCompact={isCompact} />
    ) : (
      <Skeleton rowCount={isCompact ? 2 : undefined} />
    );
  }
  return (
    <>
      <RetryBanner error={error} onRetry={query.refetch} />
      {children(data)}
    </>
  );
}
