import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/lib/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputBox } from './InputBox';

interface PickerBoxProps {
  /** The accessible name. */
  label: string;
  text?: string;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  children?: ReactNode;
}

/** An input-shaped button that shows a chosen value and opens its picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  hasError,
  isDisabled,
  onPress,
  onClear,
  children,
}: PickerBoxProps) {
  const { t } = useTranslation();
  const isClearable = onClear && !!text && !isDisabled;

  return (
    <InputBox hasError={hasError} isDisabled={isDisabled}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <Text color={text && !isDisabled ? 'text' : 'muted'} style={styles.text}>
          {text || (placeholder ?? t('common.actions.choose'))}
        </Text>
        {!isClearable && <Icon name={icon} size={18} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.actions.clearField', { label })}
          onPress={onClear}
        />
      )}
      {children}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
