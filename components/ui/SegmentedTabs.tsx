import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing, useAppTheme } from '@/lib/theme';

import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value>({ options, value, onChange }: SegmentedTabsProps<Value>) {
  const { colors, tones } = useAppTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor: tones.neutral.background, borderColor: colors.border },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isSelected && { backgroundColor: colors.surface, boxShadow: shadows.card },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'muted'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.button, borderWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
});
