import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { BottomSheet } from '../BottomSheet';
import { SheetScrollView } from './SheetScrollView';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardConfirm } from './useDiscardConfirm';

interface FormSheetProps<Input extends FieldValues, Output> extends SubmitButtonProps<
  Input,
  Output
> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a bottom sheet. Dismissing it with input asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  onClose,
  children,
  ...submitProps
}: FormSheetProps<Input, Output>) {
  const confirmDiscard = useDiscardConfirm();
  const { isDirty } = useFormState({ control: submitProps.form.control });

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet title={title} onClose={dismissSheet}>
      <SheetScrollView>{children}</SheetScrollView>
      <View style={styles.footer}>
        <SubmitButton {...submitProps} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
});
