import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { usePagedQuery } from '@/store/api/paging';

import { VisitRows } from './VisitRows';

interface BookedVisitsNoticeProps {
  dateFrom: string;
  dateTo: string;
}

/** Lists the visits that are booked on the days of a holiday. It renders nothing without any. */
export function BookedVisitsNotice({ dateFrom, dateTo }: BookedVisitsNoticeProps) {
  const { t } = useTranslation();
  const query = usePagedQuery('listVisits', { dateFrom, dateTo, isBooked: true });
  if (!query.currentData?.length) return null;

  return (
    <>
      <Notice tone="warning" message={t('visits.holidayNotice.message')} />
      <VisitRows visits={query.currentData} />
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.actions.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
