import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing, useAppTheme } from '@/lib/theme';

interface JobProgressProps {
  label: string;
  progressPercent: number;
}

export function JobProgress({ label, progressPercent }: JobProgressProps) {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatter();

  return (
    <View style={styles.container}>
      <Row>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="muted">
          {formatPercent(progressPercent)}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        segments={[{ fraction: progressPercent / 100, color: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  label: { flex: 1 },
});
