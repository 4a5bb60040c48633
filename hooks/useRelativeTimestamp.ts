import { useTranslation } from 'react-i18next';

import { countDaysBetween, splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';

import { useActiveCompany } from './useActiveCompany';

/** Returns a function that formats an instant for use inside a sentence: "tomorrow, 10:00 am". */
export function useRelativeTimestamp(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth, formatTime, joinList } = useFormatter();
  const { company, today } = useActiveCompany();

  function formatDay(date: string): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('home.days.today');
    if (dayCount === 1) return t('home.days.tomorrow');
    return date.slice(0, 4) === today.slice(0, 4) ? formatDayMonth(date) : formatDate(date);
  }

  return (timestamp) => {
    const { date, time } = splitTimestamp(timestamp, company.utcOffsetMinutes);
    return joinList([formatDay(date), formatTime(time)]);
  };
}
