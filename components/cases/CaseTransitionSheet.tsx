import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import {
  type CaseTransitionInput,
  useCloseCaseMutation,
  useReopenCaseMutation,
  useStartCaseMutation,
} from '@/store/api';

import { transitionSchema } from './caseSchemas';

export type CaseTransition = 'start' | 'close' | 'reopen';

interface CaseTransitionSheetProps {
  caseId: string;
  transition: CaseTransition;
  onClose: () => void;
}

/** Changes the status of a case, with an optional note for its timeline. */
export function CaseTransitionSheet({ caseId, transition, onClose }: CaseTransitionSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [start] = useStartCaseMutation();
  const [close] = useCloseCaseMutation();
  const [reopen] = useReopenCaseMutation();
  const form = useZodForm(transitionSchema, { note: '' });
  const label = t(`cases.transitions.${transition}.action`);

  async function submitTransition(caseTransitionInput: CaseTransitionInput) {
    const changeStatus = { start, close, reopen }[transition];
    await changeStatus({ id: caseId, caseTransitionInput }).unwrap();
    showSuccess(t(`cases.transitions.${transition}.success`));
    onClose();
  }

  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={label}
      onSubmit={submitTransition}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('cases.note.label')}
        hint={t(`cases.transitions.${transition}.hint`)}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
