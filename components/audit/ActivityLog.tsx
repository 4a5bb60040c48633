import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, InlineList } from '@/components/ui';
import type { AuditEventResponse } from '@/store/api';
import type { PagedQuery } from '@/store/api/paging';

import { AuditEventRun, groupEventRuns } from './AuditEventRun';

interface ActivityLogProps {
  query: PagedQuery<AuditEventResponse>;
}

/** A record's audit events as a timeline, for a detail screen. */
export function ActivityLog({ query }: ActivityLogProps) {
  const { t } = useTranslation();

  return (
    <InlineList
      query={query}
      emptyState={{ icon: 'time-outline', title: t('activity.emptyTitle') }}
    >
      {(events) => (
        <Card>
          <View>
            {groupEventRuns(events).map((run, index, runs) => (
              <AuditEventRun key={run[0].id} events={run} isLast={index === runs.length - 1} />
            ))}
          </View>
        </Card>
      )}
    </InlineList>
  );
}
