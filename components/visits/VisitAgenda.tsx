import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import {
  Card,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  getVisibleData,
  QueryContent,
  ScrollList,
  SectionHeader,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { useGetVisitCalendarQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { MonthCalendar } from './MonthCalendar';
import { VisitCard } from './VisitCard';

/** The month with its marked days, and the visits of the selected day. */
export function VisitAgenda() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { today } = useActiveCompany();
  const { canBookVisit } = useMaintenanceAccess();
  const [date, setDate] = useState(today);
  const month = date.slice(0, 7);
  const calendarQuery = useGetVisitCalendarQuery({ month });
  const agendaQuery = usePagedQuery('listVisits', { dateFrom: date, dateTo: date });
  const query = {
    ...agendaQuery,
    refetch: () => Promise.all([calendarQuery.refetch(), agendaQuery.refetch()]),
  };
  const visits = getVisibleData(query);

  return (
    <View style={styles.container}>
      <ScrollList
        query={query}
        header={
          <>
            <MonthCalendar
              month={month}
              onMonthChange={(newMonth) =>
                setDate(today.startsWith(newMonth) ? today : `${newMonth}-01`)
              }
              selectedDate={date}
              onSelectDate={setDate}
              visitDays={calendarQuery.currentData?.days}
            />
            <SectionHeader
              title={formatLongDate(date)}
              action={
                date !== today && {
                  label: t('visits.views.today'),
                  isAvailableOffline: true,
                  onPress: () => setDate(today),
                }
              }
            />
            {!visits && (
              <QueryContent query={query} isCompact>
                {() => null}
              </QueryContent>
            )}
            {visits?.length === 0 && (
              <Card>
                <EmptyState isCompact icon="calendar-clear-outline" title={t('visits.empty.day')} />
              </Card>
            )}
          </>
        }
        items={visits ?? []}
        renderItem={(visit) => (
          <View style={styles.visit}>
            <VisitCard visit={visit} />
          </View>
        )}
        onEndReached={query.fetchNextPage}
        footer={
          <>
            {query.isFetchingNextPage && <ActivityIndicator />}
            {canBookVisit && <View style={styles.clearance} />}
          </>
        }
      />
      {canBookVisit && (
        <FloatingButton
          label={t('visits.new')}
          onPress={() => router.push(`/visits/new?date=${date}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  visit: { paddingBottom: spacing.md },
  clearance: { height: FLOATING_BUTTON_CLEARANCE / 2 },
});
