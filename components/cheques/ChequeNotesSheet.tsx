import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { optionalLongTextSchema } from '@/lib/validation';
import { type ChequeResponse, useUpdateChequeMutation } from '@/store/api';

const schema = z.object({ notes: optionalLongTextSchema });

interface ChequeNotesSheetProps {
  cheque: ChequeResponse;
  onClose: () => void;
}

/** Edits the only field that stays open once a cheque is no longer pending. */
export function ChequeNotesSheet({ cheque, onClose }: ChequeNotesSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateCheque] = useUpdateChequeMutation();
  const version = useInitialValue(cheque.version);
  const form = useZodForm(schema, { notes: cheque.notes ?? '' });

  async function saveNotes({ notes }: z.output<typeof schema>) {
    await updateCheque({ id: cheque.id, chequeUpdate: { notes, version } }).unwrap();
    showSuccess(t('cheques.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('cheques.editNotes')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveNotes}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label={t('cheques.fields.notes')} multiline />
    </FormSheet>
  );
}
