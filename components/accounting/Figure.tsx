import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

interface FigureProps {
  label: string;
  children: ReactNode;
}

/** A caption above an amount. Figures in a `Row` share its width. */
export function Figure({ label, children }: FigureProps) {
  return (
    <View style={styles.figure}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 0, alignItems: 'flex-start' },
});
