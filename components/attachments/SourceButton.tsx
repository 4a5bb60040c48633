import { StyleSheet } from 'react-native';

import { IconDisc, type IconName, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing, useAppTheme } from '@/lib/theme';

interface SourceButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function SourceButton({ icon, label, isDisabled, onPress }: SourceButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <IconDisc icon={icon} tone={isDisabled ? 'neutral' : 'info'} />
      <Text variant="captionStrong" color={isDisabled ? 'muted' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
