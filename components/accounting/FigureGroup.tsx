import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme';

interface FigureGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row of up to three `Figure`s, which wraps when their amounts are long. */
export function FigureGroup({ children, style }: FigureGroupProps) {
  return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
