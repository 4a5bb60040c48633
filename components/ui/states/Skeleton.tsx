import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/lib/theme';

import { RowGroup } from '../RowGroup';

/** Placeholder rows for content that is loading. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const fill = { backgroundColor: tones.neutral.background };

  return (
    <View accessible aria-busy aria-label={t('common.states.loading')} testID="skeleton">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.disc, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: index % 2 === 0 ? '62%' : '48%' }]} />
              <View style={[styles.line, fill, styles.shortLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disc: { width: 40, height: 40, borderRadius: radii.pill },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill },
  shortLine: { width: '34%', height: 10 },
});
