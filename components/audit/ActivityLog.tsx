import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, InlineList } from '@/components/ui';
import type { AuditEventResponse } from '@/store/api';
import type { PagedQuery } from '@/store/api/paging';

import { AuditEventItem } from './AuditEventItem';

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
            {events.map((event, index) => (
              <AuditEventItem key={event.id} event={event} isLast={index === events.length - 1} />
            ))}
          </View>
        </Card>
      )}
    </InlineList>
  );
}
