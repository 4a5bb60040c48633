import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, useAppTheme } from '@/lib/theme';

import type { OptionalAction } from './Action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: OptionalAction;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const { tones } = useAppTheme();
  const isAlert = tone === 'danger' || tone === 'warning';

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')} color={tone} />
      <Text
        role={isAlert ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          isDestructive={tone === 'danger'}
          {...action}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  action: { maxWidth: '40%' },
  message: { flex: 1, paddingVertical: spacing.md },
});
