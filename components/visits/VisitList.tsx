import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { PagedList, SectionHeader } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePagedQuery } from '@/store/api/paging';

import { useVisitTimes } from './useVisitTimes';
import { VisitCard } from './VisitCard';

export type VisitListView = 'today' | 'upcoming' | 'requested';

/** Visits in the order of their start, under a heading for each day. */
export function VisitList({ view }: { view: VisitListView }) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { isCustomer, canBookVisit } = useMaintenanceAccess();
  const { toLocalStart, formatStartDay } = useVisitTimes();
  const filters = {
    today: { dateFrom: today, dateTo: today },
    // A customer's cancelled visit stays listed, since the calendar does not mark it.
    upcoming: isCustomer ? { dateFrom: today } : { dateFrom: today, isBooked: true },
    requested: { status: 'requested' as const },
  };
  const query = usePagedQuery('listVisits', filters[view]);

  return (
    <PagedList
      variant="cards"
      query={query}
      renderItem={(visit) => <VisitCard visit={visit} />}
      getSectionKey={(visit) => toLocalStart(visit.start).date}
      renderSectionHeader={(visit) => <SectionHeader title={formatStartDay(visit.start)} />}
      emptyState={{
        icon: 'calendar-clear-outline',
        title: t(`visits.empty.${view}`),
        message: view === 'today' ? t('visits.empty.todayMessage') : undefined,
      }}
      createAction={
        canBookVisit && { label: t('visits.new'), onPress: () => router.push('/visits/new') }
      }
    />
  );
}
