import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterActions } from '../Action';
import { Notice } from '../Notice';
import { FormList, type FormRows } from './FormList';
import { FormScrollView, getBottomOffset } from './FormScrollView';
import { InteractionBlocker } from './InteractionBlocker';
import { useKeyboardSubmit } from './keyboardSubmit';
import { useDiscardConfirm } from './useDiscardConfirm';
import { type SubmitHandler, useFormSubmit } from './useFormSubmit';
import type { ZodForm } from './useZodForm';
import { ScreenFooter } from '../screens/ScreenFooter';
import { StackScreen, type StackScreenProps } from '../screens/StackScreen';

interface FormFooterProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  onSubmit: SubmitHandler<NoInfer<Output>>;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  isAvailableOffline?: boolean;
  /** A second way to submit the same values, such as "Save draft". */
  secondarySubmit?: { label: string; onSubmit: SubmitHandler<NoInfer<Output>> } | false;
  /** Content above the buttons, such as totals. */
  summary?: ReactNode;
  /** True while the screen holds unsaved input outside `form`, such as picked files. */
  hasExternalInput?: boolean;
  /** Runs when the user agrees to discard the input. */
  onDiscard?: () => void;
}

interface FormScreenProps<Input extends FieldValues, Output>
  extends FormFooterProps<Input, Output>, Omit<StackScreenProps, 'footer' | 'footerActions'> {
  /** A long field array below `children`. Create its form with `shouldFocusError: false`. */
  rows?: FormRows;
}

/** A pushed form. Its footer stays above the keyboard, and leaving it with input asks first. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  children,
  hasBackButton,
  headerActions,
  menuActions,
  rows,
  ...footerProps
}: FormScreenProps<Input, Output>) {
  const [footerHeight, setFooterHeight] = useState<number>();

  return (
    <StackScreen
      title={title}
      hasBackButton={hasBackButton}
      headerActions={headerActions}
      menuActions={menuActions}
      footer={<FormFooter {...footerProps} onHeightChange={setFooterHeight} />}
    >
      {rows ? (
        <FormList form={footerProps.form} rows={rows} bottomOffset={getBottomOffset(footerHeight)}>
          {children}
        </FormList>
      ) : (
        <FormScrollView footerHeight={footerHeight}>{children}</FormScrollView>
      )}
    </StackScreen>
  );
}

/** Holds every subscription to the form's state, so that the fields do not re-render with it. */
function FormFooter<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isDestructive,
  isAvailableOffline,
  secondarySubmit,
  summary,
  hasExternalInput = false,
  onDiscard,
  onHeightChange,
}: FormFooterProps<Input, Output> & { onHeightChange: (height: number) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirm();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const [pressedLabel, setPressedLabel] = useState('');
  const hasInput = isDirty || hasExternalInput;

  usePreventRemove(hasInput && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  function createSubmitAction(label: string, handler: SubmitHandler<Output>) {
    return {
      label,
      isAvailableOffline,
      isDisabled: isSubmitting,
      isLoading: isSubmitting && pressedLabel === label,
      onPress: () => {
        setPressedLabel(label);
        void submitForm(handler);
      },
    };
  }

  const actions = filterActions([
    { ...createSubmitAction(submitLabel ?? t('common.actions.save'), onSubmit), isDestructive },
    secondarySubmit && createSubmitAction(secondarySubmit.label, secondarySubmit.onSubmit),
  ]);
  useKeyboardSubmit(form.control, secondarySubmit ? undefined : actions[0]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height - insets.bottom)}
    >
      <ScreenFooter actions={actions}>
        {summary}
        {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      </ScreenFooter>
      {/* Leaving now would lose the input if the request failed. */}
      {isSubmitting && <InteractionBlocker />}
    </KeyboardStickyView>
  );
}
