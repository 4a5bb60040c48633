import type { Ref } from 'react';
import {
  I18nManager,
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { sizes, spacing, typography, useAppTheme } from '@/lib/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless themed input for use inside a frame. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, dark } = useAppTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      {...props}
      // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
      style={[
        styles.input,
        { color: colors.text, textAlign: I18nManager.isRTL ? 'right' : 'left' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
