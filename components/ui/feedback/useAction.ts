import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/http/apiError';

import { type Confirmation, useConfirm } from './ConfirmProvider';
import { useSnackbar } from './SnackbarProvider';

interface ActionOptions<Result> {
  confirmation?: Confirmation;
  request: () => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** Runs a write outside a form: asks for confirmation, then reports the outcome in the snackbar. */
export function useAction() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess, showError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction<Result>(options: ActionOptions<Result>): Promise<void> {
    if (options.confirmation && !(await confirm(options.confirmation))) return;

    setIsRunning(true);
    try {
      const result = await options.request();
      if (options.successMessage) showSuccess(options.successMessage);
      options.onSuccess?.(result);
    } catch (error) {
      showError(getErrorMessage(t, error));
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
