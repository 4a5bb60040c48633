import { ScrollContent } from './ScrollContent';
import { StackScreen, type StackScreenProps } from './StackScreen';
import type { QueryResult } from '../states/QueryContent';
import { RetryBanner } from '../states/RetryBanner';

interface DetailScreenProps extends StackScreenProps {
  /** The record's query, for pull to refresh and the retry banner. */
  query?: QueryResult<unknown>;
}

/** A pushed screen whose children are a scrolling column of cards. */
export function DetailScreen({ query, children, ...screenProps }: DetailScreenProps) {
  return (
    <StackScreen {...screenProps}>
      <ScrollContent onRefresh={query?.refetch}>
        {query && !query.isFetching && <RetryBanner error={query.error} onRetry={query.refetch} />}
        {children}
      </ScrollContent>
    </StackScreen>
  );
}
