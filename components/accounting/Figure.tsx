import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

interface FigureProps {
  label: string;
  children: ReactNode;
}

/** A caption above an amount. Its minimum width lines up the columns of short amounts. */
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
  figure: { minWidth: '28%', maxWidth: '100%', alignItems: 'flex-start' },
});
