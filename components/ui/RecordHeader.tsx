import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';

interface RecordHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

/** The first row of a detail screen's `RowGroup`, for a record that has no main amount. */
export function RecordHeader({ icon, tone, title, subtitle, trailing }: RecordHeaderProps) {
  return (
    <Row style={styles.header}>
      <IconDisc icon={icon} tone={tone} size={52} />
      <View style={styles.texts}>
        <Text variant="heading" selectable>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', padding: spacing.lg },
  // Below this width, `trailing` moves to a line of its own.
  texts: { flexGrow: 1, flexBasis: 120 },
});
