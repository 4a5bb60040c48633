import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';

import type { OptionalAction } from '../Action';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: OptionalAction;
  secondaryAction?: OptionalAction;
  /** A smaller layout for use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, !isCompact && styles.fullSize]}>
      <IconDisc icon={icon} tone={tone} size={isCompact ? 56 : 96} />
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} role="heading" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text variant={isCompact ? 'caption' : 'body'} color="muted" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <Button variant={isCompact ? 'secondary' : 'primary'} {...action} style={styles.action} />
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  fullSize: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  action: { marginTop: spacing.sm, paddingHorizontal: 20 },
});
