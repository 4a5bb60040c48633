import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

/** Controls that stay above a report, also when it is empty. */
export function ReportFilters({ children }: { children: ReactNode }) {
  return <View style={styles.filters}>{children}</View>;
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
