import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme';

import { TextInput } from '../TextInput';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { submitFromKeyboard } from './keyboardSubmit';
import { type FieldProps, useField } from './useField';

const CONTENT_PROPS = {
  text: {},
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

function getReturnKeyProps(
  control: object,
  { multiline, returnKeyType }: TextInputProps,
): TextInputProps {
  if (returnKeyType === 'done') return { onSubmitEditing: () => submitFromKeyboard(control) };
  if (multiline || returnKeyType) return {};
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}

export interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  /** Sets the keyboard. Every content but `text` is written left-to-right. */
  content?: keyof typeof CONTENT_PROPS;
  /** An element inside the box, at its trailing edge. */
  accessory?: ReactNode;
}

/**
 * A text input. Its return key moves to the next input. With `returnKeyType="done"` it submits the
 * form, and with `"default"` it closes the keyboard, for a last input that other controls follow.
 */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isDisabled,
  content = 'text',
  accessory,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const { value, onChange, onBlur, inputRef, hasError, frameProps } = useField<
    string,
    Input,
    Output
  >({ control, name, label, hint, isOptional });
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={hasError} isFocused={isFocused} isDisabled={isDisabled}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={frameProps.errorMessage ?? hint}
          // iOS adds this button above a number pad. Its default label is always English.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType ? 'common.actions.done' : 'common.actions.next',
          )}
          value={value}
          onChangeText={onChange}
          editable={!isDisabled}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...CONTENT_PROPS[content]}
          {...getReturnKeyProps(control, inputProps)}
          {...inputProps}
          style={[
            content !== 'text' && styles.leftToRight,
            inputProps.multiline && styles.multiline,
            inputProps.style,
          ]}
        />
        {accessory}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
