import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme';

import { ScrollToFieldContext, useScrollToField } from './useScrollToField';

/** The space kept under the focused input, for its error. */
const FIELD_CLEARANCE = 48;
const DEFAULT_FOOTER_HEIGHT = 72;

/** Returns the space to keep between the focused input and the keyboard. */
export function getBottomOffset(footerHeight = DEFAULT_FOOTER_HEIGHT): number {
  return footerHeight + FIELD_CLEARANCE;
}

interface FormScrollViewProps {
  children: ReactNode;
  /** The height of the footer that rises with the keyboard. */
  footerHeight?: number;
}

export function FormScrollView({ children, footerHeight }: FormScrollViewProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField(scrollViewRef, contentRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={getBottomOffset(footerHeight)}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
