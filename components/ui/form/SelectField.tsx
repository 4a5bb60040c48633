import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { spacing, typography, useAppTheme } from '@/lib/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { Option } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

interface SelectFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<
  Input,
  Output
> {
  options: Option<Value>[];
  /** Runs after the user picks an option. */
  onSelect?: (value: Value) => void;
}

/**
 * Holds one option's value, or '' while empty. iOS draws the picker as a wheel, which opens in a
 * sheet. Android draws a dropdown, which lies invisibly over the box.
 */
export function SelectField<Input extends FieldValues, Output, Value extends string | number>(
  props: SelectFieldProps<Input, Output, Value>,
) {
  const { label, options, isDisabled, isOptional, onSelect } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { value, onChange, hasError, frameProps } = useField<Value | '', Input, Output>(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerRef = useRef<Picker<string>>(null);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(pickedValue: string) {
    const option = options.find((candidate) => String(candidate.value) === pickedValue);
    onChange(option?.value ?? '');
    if (option) onSelect?.(option.value);
  }

  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={label}
      testID={`select-${label}`}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={String(value)}
      onValueChange={selectValue}
      style={!isWheel && styles.dropdown}
      itemStyle={[typography.heading, { color: colors.text }]}
    >
      {(isOptional || !selectedOption) && (
        <Picker.Item value="" label={t('common.actions.choose')} />
      )}
      {options.map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={label}
        text={selectedOption?.label}
        hasError={hasError}
        isDisabled={isDisabled}
        // On Android only a screen reader can press the box under the dropdown.
        onPress={() => (isWheel ? setIsSheetOpen(true) : pickerRef.current?.focus())}
      >
        {!isWheel && picker}
      </PickerBox>
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          {picker}
          <Button
            label={t('common.actions.done')}
            isAvailableOffline
            onPress={() => setIsSheetOpen(false)}
            style={styles.doneButton}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  doneButton: { marginHorizontal: spacing.lg },
});
