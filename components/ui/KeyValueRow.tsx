import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme';

import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  /** Text, or an element such as `AmountText` or `StatusChip`. */
  value: ReactNode;
}

export function KeyValueRow({ label, value }: KeyValueRowProps) {
  return (
    <View style={styles.row}>
      <Text color="muted">{label}</Text>
      {typeof value === 'string' ? (
        <Text variant="label" selectable style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
