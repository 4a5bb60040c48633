import type { ReactNode } from 'react';

import {
  getVisibleData,
  QueryContent,
  type QueryResult,
  ScrollContent,
  StackScreen,
} from '@/components/ui';

import { ExportFooter } from './ExportFooter';
import { ReportFilters } from './ReportFilters';

interface ReportScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** The report's API path and query parameters, for its export. */
  url: string;
  params?: object;
  /** Controls that stay above the report. */
  filters?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The frame of a report that arrives in one response, with its states and its export. */
export function ReportScreen<Data>({
  title,
  query,
  url,
  params,
  filters,
  children,
}: ReportScreenProps<Data>) {
  const hasData = getVisibleData(query) !== undefined;

  return (
    <StackScreen
      title={title}
      footer={<ExportFooter url={url} params={params} isDisabled={!hasData} />}
    >
      {!!filters && <ReportFilters>{filters}</ReportFilters>}
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>{children}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
