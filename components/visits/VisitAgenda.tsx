import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  InlineList,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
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

  function refetchAll() {
    return Promise.all([calendarQuery.refetch(), agendaQuery.refetch()]);
  }

  return (
    <View style={styles.container}>
      <ScrollContent onRefresh={refetchAll}>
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
        <InlineList
          query={{ ...agendaQuery, refetch: refetchAll }}
          emptyState={{ icon: 'calendar-clear-outline', title: t('visits.empty.day') }}
        >
          {(visits) => visits.map((visit) => <VisitCard key={visit.id} visit={visit} />)}
        </InlineList>
        {canBookVisit && <View style={styles.clearance} />}
      </ScrollContent>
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
  clearance: { height: FLOATING_BUTTON_CLEARANCE / 2 },
});
