import type { ReactNode } from 'react';

import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';
import { getVisibleData, QueryContent, type QueryResult } from '../states/QueryContent';

interface QueryScreenProps<Data> {
  /** The title until the data arrives. */
  title: string;
  query: QueryResult<Data>;
  /** Replaces the skeleton. */
  loadingState?: ReactNode;
  /** Returns the whole screen: a `DetailScreen` or a `FormScreen`. */
  children: (data: Data) => ReactNode;
}

/** Draws a pushed screen's loading and error states, then hands over to `children`. */
export function QueryScreen<Data>({
  title,
  query,
  loadingState,
  children,
}: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);

  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query} loadingState={loadingState}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
