import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, RetryBanner, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getWeekday } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { chartColors, spacing } from '@/lib/theme';
import type { VisitCalendarDay } from '@/store/api';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { type MonthDay, useMonthDays } from './useMonthDays';

/** Returns rows of seven cells. A cell outside the month is undefined. */
function splitIntoWeeks(days: MonthDay[], blankCount: number): (MonthDay | undefined)[][] {
  return Array.from({ length: Math.ceil((blankCount + days.length) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => days[weekIndex * 7 + dayIndex - blankCount]),
  );
}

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
  const blankCount = (getWeekday(`${month}-01`) - company.firstWeekday + 7) % 7;

  function renderDay({ date, closureName }: MonthDay) {
    const visitDay = visitDays.find((day) => day.date === date);
    const isWorkingDay = closureName === undefined && holidayQuery.currentData !== undefined;
    const labels = [formatLongDate(date), closureName, visitDay && t('visits.calendar.hasVisits')];
    return (
      <CalendarDay
        key={date}
        date={date}
        label={joinList(labels.filter((label) => label !== undefined))}
        isSelected={date === selectedDate}
        isToday={date === today}
        isClosed={closureName !== undefined}
        isDisabled={date < minimumDate || (allowsWorkingDaysOnly && !isWorkingDay)}
        dotColor={
          visitDay && (visitDay.hasRequestedVisit ? chartColors.warning : chartColors.primary)
        }
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <CalendarHeader month={month} onMonthChange={onMonthChange} />
      {splitIntoWeeks(days, blankCount).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) =>
            day ? renderDay(day) : <View key={dayIndex} style={styles.blank} />,
          )}
        </View>
      ))}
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
  week: { flexDirection: 'row' },
  blank: { flex: 1 },
  holiday: { gap: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  holidayText: { flex: 1 },
});
