import { useContext, useEffect, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';

import type { TranslationKey } from '@/lib/i18n';

import { ScrollToFieldContext } from './useScrollToField';

export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Use the API's field name, so that a server error appears under this field. */
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  /** Marks the label as optional. */
  isOptional?: boolean;
  isDisabled?: boolean;
}

/** Connects one field to its form. Spread `frameProps` on the field's `FieldFrame`. */
export function useField<Value, Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
}: FieldProps<Input, Output>) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: registerElement } = field;
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  // The form calls `focus` on its first invalid field.
  useEffect(() => {
    registerElement({
      focus: () => {
        if (frameRef.current) scrollToField?.(frameRef.current);
        inputRef.current?.focus();
      },
    });
  }, [registerElement, scrollToField]);

  // A schema's message is a translation key, and a server's message is already translated.
  const message = fieldState.error?.message;
  const errorMessage = message && i18n.exists(message) ? t(message as TranslationKey) : message;

  return {
    value: value as Value,
    onChange: onChange as (value: Value) => void,
    onBlur,
    inputRef,
    hasError: Boolean(errorMessage),
    frameProps: { ref: frameRef, label, hint, isOptional, errorMessage },
  };
}
