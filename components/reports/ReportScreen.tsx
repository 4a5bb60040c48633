import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getVisibleData,
  QueryContent,
  type QueryResult,
  ScrollContent,
  StackScreen,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { ExportFooter } from './ExportFooter';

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
      {!!filters && <View style={styles.filters}>{filters}</View>}
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>{children}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
