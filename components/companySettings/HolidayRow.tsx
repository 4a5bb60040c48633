import { useTranslation } from 'react-i18next';

import { ListRow, StatusChip } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { countDaysBetween } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import type { HolidayResponse } from '@/store/api';

import { formatHolidayDates, getHolidayName } from './holidayText';

interface HolidayRowProps {
  holiday: HolidayResponse;
  onPress?: () => void;
}

export function HolidayRow({ holiday, onPress }: HolidayRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useActiveCompany();
  const count = countDaysBetween(holiday.date, holiday.endDate) + 1;

  return (
    <ListRow
      icon="sunny-outline"
      tone={holiday.endDate < today ? 'neutral' : 'warning'}
      title={getHolidayName(formatter, holiday)}
      subtitle={formatHolidayDates(formatter, holiday)}
      trailing={
        <StatusChip tone="neutral" label={t('companySettings.holidays.dayCount', { count })} />
      }
      onPress={onPress}
    />
  );
}
