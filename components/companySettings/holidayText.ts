import type { Formatter } from '@/lib/format';
import type { HolidayResponse } from '@/store/api';

type HolidayDetails = Pick<HolidayResponse, 'name' | 'nameAr' | 'date' | 'endDate'>;

export function getHolidayName(formatter: Formatter, { name, nameAr }: HolidayDetails): string {
  return formatter.getLocalizedName({ nameEn: name, nameAr });
}

export function formatHolidayDates(
  formatter: Formatter,
  { date, endDate }: HolidayDetails,
): string {
  const { formatDayMonth, formatLongDate } = formatter;
  return date === endDate
    ? formatLongDate(date)
    : `${formatDayMonth(date)} – ${formatDayMonth(endDate)}`;
}
