import type { FieldValues } from 'react-hook-form';

import { Button } from '../Button';
import { Notice } from '../Notice';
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
  return (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDestructive={isDestructive}
        onPress={() => submitForm(onSubmit)}
      />
    </>
  );
}
