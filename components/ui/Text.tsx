import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import {
  type ForegroundColor,
  getForegroundColor,
  type TextVariant,
  typography,
  useAppTheme,
} from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const theme = useAppTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={1.6}
      // The native Text does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        typography[variant],
        { color: getForegroundColor(theme, color) },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
