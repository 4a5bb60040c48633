import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { addCalendarMonths } from '@/lib/dates';
import { useFormatter } from '@/lib/format';

interface CalendarHeaderProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function CalendarHeader({ month, onMonthChange }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatMonthYear, formatWeekday } = useFormatter();
  const { firstWeekday } = useActiveCompany().company;
  const firstDate = `${month}-01`;
  const weekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
  const shiftMonth = (monthCount: number) =>
    onMonthChange(addCalendarMonths(firstDate, monthCount).slice(0, 7));

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('visits.calendar.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="heading" aria-live="polite" isCentered style={styles.month}>
          {formatMonthYear(firstDate)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('visits.calendar.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <View style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            testID="calendar-weekday"
            variant="caption"
            color="muted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1, fontSize: 12 },
});
