import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, PagedList, Row, RowGroup, Text } from '@/components/ui';
import { HolidayVisitsSheet } from '@/components/visits/HolidayVisitsSheet';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { type HolidayResponse, useListHolidaySuggestionsQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { HolidayRow } from './HolidayRow';
import { HolidaySheet } from './HolidaySheet';
import { PublicHolidaysSheet } from './PublicHolidaysSheet';

export function HolidayList() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { company, membership, today } = useActiveCompany();
  const isOnline = useIsOnline();
  const isOwner = membership.role === 'owner';
  const [year, setYear] = useState(Number(today.slice(0, 4)));
  const [openSheet, setOpenSheet] = useState<HolidayResponse | 'new' | 'suggestions'>();
  const [savedHolidays, setSavedHolidays] = useState<HolidayResponse[]>();
  const closeSheet = () => setOpenSheet(undefined);
  const query = usePagedQuery('listHolidays', {
    dateFrom: `${year}-01-01`,
    dateTo: `${year}-12-31`,
  });
  const suggestionsQuery = useListHolidaySuggestionsQuery({ year }, { skip: !isOwner });
  const suggestions = suggestionsQuery.currentData?.items ?? [];
  const yearText = formatDigits(String(year));

  return (
    <>
      <View style={styles.header}>
        <Row style={styles.yearSwitch}>
          <IconButton
            isRaised
            icon="chevron-back"
            label={t('companySettings.holidays.previousYear')}
            onPress={() => setYear(year - 1)}
          />
          <Text variant="heading" aria-live="polite">
            {yearText}
          </Text>
          <IconButton
            isRaised
            icon="chevron-forward"
            label={t('companySettings.holidays.nextYear')}
            onPress={() => setYear(year + 1)}
          />
        </Row>
      </View>
      <PagedList
        query={query}
        header={
          suggestions.length > 0 && (
            <RowGroup>
              <ListRow
                icon="sparkles-outline"
                title={t('companySettings.suggestions.title')}
                titleColor="primary"
                subtitle={t('companySettings.suggestions.subtitle', {
                  country: t(`companies.countries.${company.country}`),
                  year: yearText,
                })}
                isDisabled={!isOnline}
                onPress={() => setOpenSheet('suggestions')}
              />
            </RowGroup>
          )
        }
        renderItem={(holiday) => (
          <HolidayRow
            holiday={holiday}
            onPress={isOwner ? () => setOpenSheet(holiday) : undefined}
          />
        )}
        emptyState={{
          icon: 'sunny-outline',
          title: t('companySettings.holidays.emptyTitle', { year: yearText }),
          message: t('companySettings.holidays.emptyMessage'),
        }}
        createAction={
          isOwner && {
            label: t('companySettings.holidays.new'),
            onPress: () => setOpenSheet('new'),
          }
        }
      />
      {openSheet === 'suggestions' ? (
        <PublicHolidaysSheet
          suggestions={suggestions}
          onSaved={setSavedHolidays}
          onClose={closeSheet}
        />
      ) : (
        openSheet && (
          <HolidaySheet
            holiday={openSheet === 'new' ? undefined : openSheet}
            onSaved={(holiday) => {
              setYear(Number(holiday.date.slice(0, 4)));
              setSavedHolidays([holiday]);
            }}
            onClose={closeSheet}
          />
        )
      )}
      {savedHolidays && !openSheet && (
        <HolidayVisitsSheet holidays={savedHolidays} onClose={() => setSavedHolidays(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  yearSwitch: { justifyContent: 'space-between' },
});
