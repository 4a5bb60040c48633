import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList, Text, Touchable } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { addCalendarDays, splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { AuditEventItem } from './AuditEventItem';
import { AuditEventSheet } from './AuditEventSheet';
import { type AuditFilter, AuditFilterBar } from './AuditFilterBar';
import { getLinkedRecord } from './linkedRecord';

interface AuditEventListProps {
  /** Limits the list to one record and the records under it. */
  recordId?: string;
}

export function AuditEventList({ recordId }: AuditEventListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { company, today } = useActiveCompany();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [openEvent, setOpenEvent] = useState<AuditEventResponse>();
  const query = usePagedQuery('listAuditEvents', {
    recordId,
    entity: filter.entity?.value,
    userId: filter.user?.id,
    ...filter.dates,
  });

  function getEventDate(event: AuditEventResponse): string {
    return splitTimestamp(event.at, company.utcOffsetMinutes).date;
  }

  function formatDay(date: string): string {
    if (date === today) return t('audit.today');
    return date === addCalendarDays(today, -1) ? t('audit.yesterday') : formatDate(date);
  }

  return (
    <>
      <PagedList
        query={query}
        isFiltered={Object.values(filter).some(Boolean)}
        filters={!recordId && <AuditFilterBar filter={filter} onChange={setFilter} />}
        getSectionKey={getEventDate}
        renderSectionHeader={(event) => (
          <Text variant="captionStrong" color="muted" role="heading">
            {formatDay(getEventDate(event))}
          </Text>
        )}
        renderItem={(event) => (
          <Touchable onPress={() => setOpenEvent(event)} style={styles.event}>
            <AuditEventItem event={event} isLast hasParentName={!recordId} />
          </Touchable>
        )}
        emptyState={{
          icon: 'time-outline',
          title: t('audit.empty.title'),
          message: t('audit.empty.message'),
        }}
      />
      {openEvent && (
        <AuditEventSheet
          event={openEvent}
          hasRecordLinks={getLinkedRecord(openEvent).id !== recordId}
          onClose={() => setOpenEvent(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  event: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
