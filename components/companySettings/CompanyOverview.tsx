import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  DetailScreen,
  KeyValueRow,
  ListRow,
  Notice,
  RecordHeader,
  RowGroup,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { useListHolidaysQuery } from '@/store/api';

import { HolidayRow } from './HolidayRow';

const UPCOMING_HOLIDAY_COUNT = 2;

export function CompanyOverview() {
  const { t } = useTranslation();
  const { formatWeekday, getLocalizedName, joinList, language } = useFormatter();
  const { company, membership, today } = useActiveCompany();
  const historyAction = useHistoryAction('company', company.id);
  const holidaysQuery = useListHolidaysQuery({ dateFrom: today, limit: UPCOMING_HOLIDAY_COUNT });
  const isOwner = membership.role === 'owner';
  const weekend = joinList(company.weekendDays.map((day) => formatWeekday(day)));

  return (
    <DetailScreen
      title={t('companySettings.title')}
      query={holidaysQuery}
      menuActions={[historyAction]}
      footerActions={[
        isOwner && {
          label: t('companySettings.edit'),
          onPress: () => router.push('/company-settings/edit'),
        },
      ]}
    >
      {!isOwner && <Notice message={t('companySettings.ownerOnly')} />}
      <RowGroup>
        <RecordHeader
          icon="business-outline"
          title={getLocalizedName(company)}
          subtitle={language === 'ar' ? company.nameEn : company.nameAr}
        />
        <KeyValueRow
          label={t('companies.fields.country')}
          value={t(`companies.countries.${company.country}`)}
        />
        <KeyValueRow
          label={t('companies.fields.currency')}
          value={t(`companies.currencies.${company.currency}`)}
        />
        <KeyValueRow
          label={t('companies.fields.timeZone')}
          value={t(`companies.timeZones.${company.timeZone}`)}
        />
        <KeyValueRow
          label={t('companies.fields.weekendDays')}
          value={weekend || t('companySettings.noWeekend')}
        />
        <KeyValueRow
          label={t('companySettings.defaultLocale')}
          value={t(`companies.languages.${company.defaultLocale}`)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('companySettings.holidays.title')}
          subtitle={t('companySettings.holidays.hint')}
          onPress={() => router.push('/company-settings/holidays')}
        />
        {holidaysQuery.currentData?.items.map((holiday) => (
          <HolidayRow key={holiday.id} holiday={holiday} />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
