import type { TFunction } from 'i18next';
import { type FieldPath, type FieldValues, get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessage, isApiError } from '@/lib/http/apiError';

import type { ZodForm } from './useZodForm';
import { useAnnouncement } from '../feedback/useAnnouncement';

/** Sends the validated values. A rejection is shown in the form, which keeps its input. */
export type SubmitHandler<Output> = (values: Output) => Promise<unknown>;

/** Shows each field error of `error` under the field of the same name, and the rest in a notice. */
function setServerErrors<Input extends FieldValues, Output>(
  t: TFunction,
  form: ZodForm<Input, Output>,
  error: unknown,
): void {
  if (isApiError(error)) {
    const formValues = form.getValues();
    const fieldErrors = error.fields.filter(({ field }) => get(formValues, field) !== undefined);
    fieldErrors.forEach((fieldError, index) => {
      form.setError(
        fieldError.field as FieldPath<Input>,
        { type: 'server', message: getFieldErrorMessage(t, error, fieldError) },
        { shouldFocus: index === 0 },
      );
    });
    if (fieldErrors.length > 0 && fieldErrors.length === error.fields.length) return;
  }
  form.setError('root.server', { message: getErrorMessage(t, error) });
}

/** Subscribes to the form's state, so call it in the component that draws the submit button. */
export function useFormSubmit<Input extends FieldValues, Output>(form: ZodForm<Input, Output>) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const errorMessage = errors.root?.server?.message;
  const hasErrors = Object.keys(errors).length > 0;
  useAnnouncement(
    hasErrors ? (errorMessage ?? t('errors.errorCodes.validation_error')) : undefined,
  );

  function submitForm(onSubmit: SubmitHandler<Output>): Promise<unknown> {
    return form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        setServerErrors(t, form, error);
      }
    })();
  }

  return { submitForm, isSubmitting, errorMessage };
}
