import type { ReactNode } from 'react';

import {
  getVisibleData,
  NoAccessScreen,
  QueryContent,
  type QueryResult,
  ScrollContent,
  StackScreen,
} from '@/components/ui';
import { isPermissionError } from '@/lib/http/apiError';

import { ExportFooter } from './ExportFooter';
import { NothingPostedState } from './NothingPostedState';
import { ReportFilters } from './ReportFilters';

interface ReportScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** The report's API path and query parameters, for its export. */
  url: string;
  params?: object;
  /** Controls that stay above the report. */
  filters?: ReactNode;
  isEmpty: (data: Data) => boolean;
  /** Returns the report's `ScrollList`. */
  children: (data: Data) => ReactNode;
}

/** The frame of a report that arrives in one response, with its states and its export. */
export function ReportScreen<Data>({
  title,
  query,
  url,
  params,
  filters,
  isEmpty,
  children,
}: ReportScreenProps<Data>) {
  if (isPermissionError(query.error)) return <NoAccessScreen title={title} />;

  const data = getVisibleData(query);

  return (
    <StackScreen
      title={title}
      footer={<ExportFooter url={url} params={params} isDisabled={data === undefined} />}
    >
      {!!filters && <ReportFilters>{filters}</ReportFilters>}
      {data === undefined || isEmpty(data) ? (
        <ScrollContent onRefresh={query.refetch}>
          <QueryContent query={query}>{() => <NothingPostedState />}</QueryContent>
        </ScrollContent>
      ) : (
        children(data)
      )}
    </StackScreen>
  );
}
