import type { FieldValues } from 'react-hook-form';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { useKeyboardSubmit } from './keyboardSubmit';
import { type SubmitHandler, useFormSubmit } from './useFormSubmit';
import type { ZodForm } from './useZodForm';

export interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  submitLabel: string;
  onSubmit: SubmitHandler<NoInfer<Output>>;
  isDestructive?: boolean;
}

/** The form-level error and the submit button of a form that has no `FormScreen` footer. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  isDestructive,
}: SubmitButtonProps<Input, Output>) {
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const action = {
    label: submitLabel,
    isLoading: isSubmitting,
    isDestructive,
    onPress: () => submitForm(onSubmit),
  };
  useKeyboardSubmit(form.control, action);

  return (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button {...action} />
    </>
  );
}
