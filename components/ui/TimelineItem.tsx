import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, useAppTheme } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface TimelineItemProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption: string;
  /** Omits the connector to the next item. */
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineItem({ icon, tone, title, caption, isLast, children }: TimelineItemProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <IconDisc icon={icon} tone={tone} size={32} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentSpacing]}>
        <Text variant="label">{title}</Text>
        {children}
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  content: { flex: 1, gap: 2, paddingTop: spacing.xs },
  contentSpacing: { paddingBottom: spacing.lg },
});
