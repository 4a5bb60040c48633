import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '@/components/ui';

import { REQUEST_TYPES, type RequestEditValues } from './requestSchemas';

interface RequestFieldsProps<Input extends RequestEditValues, Output> {
  control: Control<Input, unknown, Output>;
}

export function RequestFields<Input extends RequestEditValues, Output>({
  control,
}: RequestFieldsProps<Input, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name={'type' as FieldPath<Input>}
        label={t('requests.fields.type')}
        options={REQUEST_TYPES.map((value) => ({ value, label: t(`requests.types.${value}`) }))}
      />
      <TextField
        control={control}
        name={'description' as FieldPath<Input>}
        label={t('requests.fields.description')}
        placeholder={t('requests.fields.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
