import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

import { useRefreshControl } from '../lists/useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => unknown;
}

/** A scrolling column of cards with the standard gutter and gap. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.xl,
  },
});
