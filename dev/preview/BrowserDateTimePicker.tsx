import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import type { DateTimePickerProps } from '@/lib/device';
import { radii, spacing, typography } from '@/lib/theme';

export function BrowserDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <BottomSheet title={t('common.actions.choose')} onClose={onCancel}>
      <View style={styles.content}>
        <input
          ref={inputRef}
          data-testid="date-time-input"
          type={mode}
          defaultValue={initialValue}
          min={minimumDate}
          max={maximumDate}
          required
          autoFocus
          style={inputStyle}
        />
        <Button label={t('common.actions.done')} isAvailableOffline onPress={confirmValue} />
      </View>
    </BottomSheet>
  );
}

const inputStyle = {
  padding: spacing.md,
  border: '1px solid',
  borderRadius: radii.input,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.heading.fontSize,
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
