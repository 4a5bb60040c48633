import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

import type { OptionalAction } from './Action';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: OptionalAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm },
});
