import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportFooter } from '@/components/reports/ExportFooter';
import {
  getVisibleData,
  NoAccessScreen,
  PagedList,
  type PagedListProps,
  type QueryResult,
  StackScreen,
} from '@/components/ui';
import { isPermissionError } from '@/lib/http/apiError';
import { spacing } from '@/lib/theme';

interface PagedReportScreenProps<Item, Totals> extends Omit<PagedListProps<Item>, 'header'> {
  title: string;
  /** The report's API path and query parameters, for its export. */
  url: string;
  params: object;
  totalsQuery: QueryResult<Totals>;
  renderTotals: (totals: Totals) => ReactNode;
  /** For a report whose opening balance matters even in a period without rows. */
  hasTotalsWithoutRows?: boolean;
}

/** The frame of a report whose rows are paged below its totals. */
export function PagedReportScreen<Item extends { id: string }, Totals>({
  title,
  url,
  params,
  filters,
  query,
  totalsQuery,
  renderTotals,
  hasTotalsWithoutRows,
  ...listProps
}: PagedReportScreenProps<Item, Totals>) {
  if (isPermissionError(query.error)) return <NoAccessScreen title={title} />;

  const totals = getVisibleData(totalsQuery);
  const rows = getVisibleData(query);
  const hasContent = rows !== undefined && (rows.length > 0 || hasTotalsWithoutRows);
  const error = query.error ?? (hasContent ? totalsQuery.error : undefined);
  const refetch = () => Promise.all([query.refetch(), totalsQuery.refetch()]);

  return (
    <StackScreen
      title={title}
      footer={<ExportFooter url={url} params={params} isDisabled={!hasContent} />}
    >
      <View style={styles.filters}>{filters}</View>
      <PagedList
        {...listProps}
        query={{ ...query, refetch, error }}
        header={hasContent && totals !== undefined && renderTotals(totals)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
