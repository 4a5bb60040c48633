import { useTranslation } from 'react-i18next';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { splitTimestamp, toTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';

/** A calendar date and an `HH:mm` time in the company's time zone. */
export interface LocalStart {
  date: string;
  time: string;
}

/** Converts and formats a visit's start in the company's time zone, whatever the phone's is. */
export function useVisitTimes() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { utcOffsetMinutes } = useActiveCompany().company;
  const toLocalStart = (start: string): LocalStart => splitTimestamp(start, utcOffsetMinutes);

  return {
    toLocalStart,
    toStart: ({ date, time }: LocalStart) => toTimestamp(date, time, utcOffsetMinutes),
    formatStartTime: (start: string) => formatter.formatTime(toLocalStart(start).time),
    formatStartDay: (start: string) => formatter.formatLongDate(toLocalStart(start).date),
    formatLocalStart: ({ date, time }: LocalStart) =>
      t('visits.dayAndTime', {
        day: formatter.formatDayMonth(date),
        time: formatter.formatTime(time),
      }),
  };
}
