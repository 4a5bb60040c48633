import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Card, Icon, RetryBanner, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { chartColors, spacing } from '@/lib/theme';
import type { VisitCalendarDay } from '@/store/api';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { type MonthDay, useMonthDays } from './useMonthDays';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's header has neither the company's digits nor the app's translations.
const EmptyHeader = () => null;

interface MonthCalendarProps {
  /** YYYY-MM. */
  month: string;
  onMonthChange: (month: string) => void;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  /** The days to mark with a dot. */
  visitDays?: VisitCalendarDay[];
  minimumDate?: string;
  /** Disables weekends and holidays, and every day until the holidays have loaded. */
  allowsWorkingDaysOnly?: boolean;
}

export function MonthCalendar({
  month,
  onMonthChange,
  selectedDate,
  onSelectDate,
  visitDays = [],
  minimumDate = '',
  allowsWorkingDaysOnly = false,
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatDayMonth, formatLongDate, joinList } = useFormatter();
  const { company, today } = useActiveCompany();
  const { days, holidays, holidayQuery } = useMonthDays(month);
  const notedHolidays = holidays.filter(
    ({ date, endDate }) => endDate >= today || (date <= selectedDate && selectedDate <= endDate),
  );

  function buildMarking({ date, closureName }: MonthDay) {
    const visitDay = visitDays.find((day) => day.date === date);
    const isWorkingDay = closureName === undefined && holidayQuery.currentData !== undefined;
    const labels = [formatLongDate(date), closureName, visitDay && t('visits.calendar.hasVisits')];
    return {
      selected: date === selectedDate,
      today: date === today,
      inactive: closureName !== undefined,
      disabled: date < minimumDate || (allowsWorkingDaysOnly && !isWorkingDay),
      dotColor:
        visitDay && (visitDay.hasRequestedVisit ? chartColors.warning : chartColors.primary),
      accessibilityLabel: joinList(labels.filter((label) => label !== undefined)),
    };
  }

  return (
    <Card style={styles.card}>
      <CalendarHeader month={month} onMonthChange={onMonthChange} />
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={company.firstWeekday % 7}
        markedDates={Object.fromEntries(days.map((day) => [day.date, buildMarking(day)]))}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        dayComponent={CalendarDay}
        customHeader={EmptyHeader}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
      {notedHolidays.map(({ id, name, date, endDate }) => (
        <Row key={id} style={styles.holiday}>
          <Icon name="information-circle-outline" size={16} />
          <Text variant="caption" color="muted" style={styles.holidayText}>
            {t('visits.calendar.closedOn', {
              name,
              dates: [...new Set([date, endDate])].map(formatDayMonth).join(' – '),
            })}
          </Text>
        </Row>
      ))}
      {allowsWorkingDaysOnly && !holidayQuery.isFetching && (
        <RetryBanner error={holidayQuery.error} onRetry={holidayQuery.refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // Offsets the padding of the library, which would shift the days off their weekday names.
  grid: { marginHorizontal: -5 },
  holiday: { gap: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  holidayText: { flex: 1 },
});
