import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet, Button, InlineList, Notice } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { usePagedQuery } from '@/store/api/paging';

import { VisitRows } from './VisitRows';

interface HolidayVisitsSheetProps {
  /** The holidays that were just saved, in date order. */
  holidays: { date: string; endDate: string }[];
  onClose: () => void;
}

/** Lists the visits that are booked on holidays. It stays hidden while loading and without any. */
export function HolidayVisitsSheet({ holidays, onClose }: HolidayVisitsSheetProps) {
  const { t } = useTranslation();
  const query = usePagedQuery('listVisits', {
    dateFrom: holidays[0]?.date,
    dateTo: holidays.at(-1)?.endDate,
    isBooked: true,
    isOnHoliday: true,
  });
  if (!query.currentData?.length && !query.error) return null;

  return (
    <BottomSheet title={t('visits.holidayNotice.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <InlineList
          query={query}
          emptyState={{ icon: 'calendar-outline', title: t('visits.empty.any') }}
        >
          {(visits) => (
            <>
              <Notice tone="warning" message={t('visits.holidayNotice.message')} />
              <VisitRows visits={visits} onOpen={onClose} />
            </>
          )}
        </InlineList>
        <Button
          variant="secondary"
          label={t('common.actions.done')}
          isAvailableOffline
          onPress={onClose}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
