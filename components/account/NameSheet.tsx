import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { type UserUpdate, useUpdateMeMutation } from '@/store/api';

import { nameSchema } from './accountSchemas';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateMe] = useUpdateMeMutation();
  const form = useZodForm(nameSchema, { displayName });

  async function saveName(userUpdate: UserUpdate) {
    await updateMe({ userUpdate }).unwrap();
    onClose();
    showSuccess(t('account.name.saved'));
  }

  return (
    <FormSheet
      title={t('account.name.action')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
