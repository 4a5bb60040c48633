import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getVisibleData,
  GroupedCell,
  InlineList,
  type QueryResult,
  ScrollList,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';
import type { PagedQuery } from '@/store/api/paging';

import { AuditEventRun, groupEventRuns } from './AuditEventRun';

interface ActivityScrollListProps {
  /** The query of the record. */
  query: QueryResult<unknown>;
  /** Without it, the timeline is hidden. */
  eventsQuery?: PagedQuery<AuditEventResponse>;
  /** The cards above the timeline. */
  children: ReactNode;
}

/** The body of a record's detail, which ends with its audit events as a timeline. */
export function ActivityScrollList({ query, eventsQuery, children }: ActivityScrollListProps) {
  const { t } = useTranslation();
  const runs = groupEventRuns((eventsQuery && getVisibleData(eventsQuery)) ?? []);

  return (
    <ScrollList
      query={query}
      header={children}
      items={runs}
      renderItem={(run, index) => {
        const isFirst = index === 0;
        const isLast = index === runs.length - 1;
        return (
          <GroupedCell isFirst={isFirst} isLast={isLast} hasDivider={false}>
            <View style={[styles.run, isFirst && styles.first, isLast && styles.last]}>
              <AuditEventRun key={run[0].id} events={run} isLast={isLast} />
            </View>
          </GroupedCell>
        );
      }}
      footer={
        eventsQuery && (
          <InlineList
            query={eventsQuery}
            emptyState={{ icon: 'time-outline', title: t('activity.emptyTitle') }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  run: { paddingHorizontal: spacing.lg },
  first: { paddingTop: spacing.lg },
  last: { paddingBottom: spacing.lg },
});
