import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { I18nManager, StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldProps, InputBox, Text, TextInput, useField } from '@/components/ui';
import { toWesternDigits } from '@/lib/format/digits';
import { spacing } from '@/lib/theme';

import { CODE_LENGTH } from './authSchemas';

/** One box for each digit, under a single input, so that paste and autofill work. */
export function CodeField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { value, onChange, inputRef, hasError, frameProps } = useField<string, Input, Output>(
    props,
  );
  const [isFocused, setIsFocused] = useState(false);
  const indexes = Array.from({ length: CODE_LENGTH }, (_, index) => index);
  // A code reads left-to-right in both languages.
  if (I18nManager.isRTL) indexes.reverse();

  return (
    <FieldFrame {...frameProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {indexes.map((index) => (
            <View key={index} style={styles.box}>
              <InputBox
                hasError={hasError}
                isFocused={isFocused && index === Math.min(value.length, CODE_LENGTH - 1)}
              >
                <Text variant="title" isCentered style={styles.box}>
                  {value.charAt(index)}
                </Text>
              </InputBox>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={props.label}
          value={value}
          onChangeText={(text) =>
            onChange(toWesternDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.015, fontSize: 1 },
});
