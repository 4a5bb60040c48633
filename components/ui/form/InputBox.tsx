import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useAppTheme } from '@/lib/theme';

interface InputBoxProps {
  children: ReactNode;
  hasError?: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}

/** The bordered box of an input. */
export function InputBox({ children, hasError, isFocused, isDisabled }: InputBoxProps) {
  const { colors, tones } = useAppTheme();
  const emphasisColor = hasError ? tones.danger.foreground : isFocused && colors.primary;

  return (
    <View
      style={[
        styles.box,
        isDisabled
          ? { backgroundColor: tones.neutral.background, borderColor: colors.border }
          : { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        !!emphasisColor && { borderColor: emphasisColor, boxShadow: `0 0 0 1px ${emphasisColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
