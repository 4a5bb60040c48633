import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { type ForegroundColor, radii, sizes, useAppTheme } from '@/lib/theme';

interface CalendarDayProps {
  date: string;
  label: string;
  isSelected: boolean;
  isToday: boolean;
  /** True on a weekend or a holiday. */
  isClosed: boolean;
  isDisabled: boolean;
  dotColor?: string;
  onPress: () => void;
}

function getTextColor({
  isSelected,
  isDisabled,
  isClosed,
  isToday,
}: CalendarDayProps): ForegroundColor {
  if (isSelected) return 'onPrimary';
  if (isDisabled) return 'inputBorder';
  if (isToday) return 'primary';
  return isClosed ? 'muted' : 'text';
}

export function CalendarDay(props: CalendarDayProps) {
  const { date, label, isSelected, isToday, isClosed, isDisabled, dotColor, onPress } = props;
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          isToday && { borderWidth: 1, borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isClosed || isDisabled ? 'body' : 'bodyStrong'}
          color={getTextColor(props)}
          maxFontSizeMultiplier={1.3}
          style={isDisabled && isClosed && styles.struck}
        >
          {formatNumber(date.slice(8))}
        </Text>
        {!!dotColor && (
          <View
            style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimary : dotColor }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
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
