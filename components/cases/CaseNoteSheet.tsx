import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { type CaseNoteInput, useAddCaseNoteMutation } from '@/store/api';

import { noteSchema } from './caseSchemas';

interface CaseNoteSheetProps {
  caseId: string;
  onClose: () => void;
}

export function CaseNoteSheet({ caseId, onClose }: CaseNoteSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [addCaseNote] = useAddCaseNoteMutation();
  const form = useZodForm(noteSchema, { note: '' });

  async function saveNote(caseNoteInput: CaseNoteInput) {
    await addCaseNote({ id: caseId, caseNoteInput }).unwrap();
    showSuccess(t('cases.note.success'));
    onClose();
  }

  return (
    <FormSheet
      title={t('cases.note.action')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('cases.note.label')}
        hint={t('cases.note.hint')}
        multiline
      />
    </FormSheet>
  );
}
