import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

interface FieldFrameProps {
  ref?: Ref<View>;
  label?: string;
  hint?: string;
  isOptional?: boolean;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  ref,
  label,
  hint,
  isOptional,
  errorMessage,
  children,
}: FieldFrameProps) {
  const { t } = useTranslation();
  const note = errorMessage ?? hint;

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {!!label && (
        <Text variant="captionStrong" color="muted">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
