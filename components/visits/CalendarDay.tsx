import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { MarkingProps } from 'react-native-calendars/src/calendar/day/marking';

import { Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { type ForegroundColor, radii, sizes, useAppTheme } from '@/lib/theme';

interface CalendarDayProps {
  date?: DateData;
  /** `inactive` marks a weekend or a holiday, and `disabled` a day that cannot be chosen. */
  marking?: MarkingProps;
  onPress?: (date?: DateData) => void;
}

function getTextColor({ selected, disabled, inactive, today }: MarkingProps): ForegroundColor {
  if (selected) return 'onPrimary';
  if (disabled) return 'inputBorder';
  if (today) return 'primary';
  return inactive ? 'muted' : 'text';
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps) {
  const { selected, disabled, inactive, today, dotColor, accessibilityLabel } = marking;
  const { colors } = useAppTheme();
  const { formatDigits } = useFormatter();
  if (!date) return null;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          today && { borderWidth: 1, borderColor: colors.primary },
          selected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={inactive || disabled ? 'body' : 'bodyStrong'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={1.3}
          style={disabled && inactive && styles.struck}
        >
          {formatDigits(String(date.day))}
        </Text>
        {!!dotColor && (
          <View style={[styles.dot, { backgroundColor: selected ? colors.onPrimary : dotColor }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  struck: { textDecorationLine: 'line-through' },
  dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: radii.pill },
});
