import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/lib/theme';

import { Divider } from '../Divider';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One slice of a card, so that a virtualised list can look like a `RowGroup`. */
export function GroupedCell({ isFirst, isLast, hasDivider = true, children }: GroupedCellProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
});
