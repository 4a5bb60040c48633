import { useTranslation } from 'react-i18next';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { addCalendarDays, countDaysBetween, getEndDate, getWeekday } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { useListHolidaysQuery } from '@/store/api';

export interface MonthDay {
  date: string;
  /** The holiday's name or "Weekend", and undefined on a working day. */
  closureName?: string;
}

/** Returns the days and holidays of `month` (YYYY-MM), by the company's calendar. */
export function useMonthDays(month: string) {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatter();
  const { weekendDays } = useActiveCompany().company;
  const dateFrom = `${month}-01`;
  const dateTo = getEndDate(dateFrom, 1);
  const holidayQuery = useListHolidaysQuery({ dateFrom, dateTo });
  const holidays = (holidayQuery.currentData?.items ?? []).map((holiday) => ({
    ...holiday,
    name: getLocalizedName({ nameEn: holiday.name, nameAr: holiday.nameAr }),
  }));

  const days = Array.from(
    { length: countDaysBetween(dateFrom, dateTo) + 1 },
    (_, index): MonthDay => {
      const date = addCalendarDays(dateFrom, index);
      const holiday = holidays.find((item) => item.date <= date && date <= item.endDate);
      const weekendName = weekendDays.includes(getWeekday(date))
        ? t('visits.calendar.weekend')
        : undefined;
      return { date, closureName: holiday?.name ?? weekendName };
    },
  );

  return { days, holidays, holidayQuery };
}
