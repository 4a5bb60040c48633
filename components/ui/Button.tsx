import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsOnline } from '@/hooks/useIsOnline';
import {
  type ForegroundColor,
  getForegroundColor,
  radii,
  sizes,
  spacing,
  useAppTheme,
} from '@/lib/theme';

import { type Action, isActionDisabled } from './Action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'text';
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', style, ...action }: ButtonProps) {
  const theme = useAppTheme();
  const isDisabled = isActionDisabled(action, useIsOnline());
  const isDimmed = isDisabled && !action.isLoading;
  const accentColor = action.isDestructive ? 'danger' : 'primary';
  const enabledColor: ForegroundColor = variant === 'primary' ? 'onPrimary' : accentColor;
  const labelColor = isDimmed ? 'muted' : enabledColor;
  const variantStyles = {
    primary: {
      backgroundColor: isDimmed ? theme.colors.border : getForegroundColor(theme, accentColor),
    },
    secondary: {
      backgroundColor: theme.colors.surface,
      borderColor: theme.colors.border,
      borderWidth: 1,
    },
    text: styles.textVariant,
  };

  return (
    <Touchable
      aria-label={action.label}
      aria-busy={action.isLoading}
      disabled={isDisabled}
      onPress={() => action.onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {action.isLoading ? (
        <ActivityIndicator size={18} color={getForegroundColor(theme, labelColor)} />
      ) : (
        action.icon && <Icon name={action.icon} color={labelColor} />
      )}
      <Text variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  textVariant: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
