import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useUpdateVisitMutation, type VisitDetail } from '@/store/api';

import { notesSchema, type NotesValues } from './visitSchemas';

interface VisitNotesSheetProps {
  visit: VisitDetail;
  onClose: () => void;
}

export function VisitNotesSheet({ visit, onClose }: VisitNotesSheetProps) {
  const { id, notes, version } = useInitialValue(visit);
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateVisit] = useUpdateVisitMutation();
  const form = useZodForm(notesSchema, { notes: notes ?? '' });

  async function saveNotes(values: NotesValues) {
    await updateVisit({ id, visitUpdate: { ...values, version } }).unwrap();
    showSuccess(t('visits.notes.success'));
    onClose();
  }

  return (
    <FormSheet
      title={t('visits.notes.edit')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveNotes}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label={t('visits.fields.notes')} multiline />
    </FormSheet>
  );
}
