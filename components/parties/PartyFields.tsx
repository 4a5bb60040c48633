import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '@/components/ui';

import { PARTY_KINDS, type PartyFormInput, type PartyValues } from './partySchema';

interface PartyFieldsProps {
  control: Control<PartyFormInput, unknown, PartyValues>;
}

export function PartyFields({ control }: PartyFieldsProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('parties.fields.kind')}
        options={PARTY_KINDS.map((value) => ({ value, label: t(`parties.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('parties.fields.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('parties.fields.phone')}
        content="phone"
        isOptional
      />
      <TextField
        control={control}
        name="email"
        label={t('parties.fields.email')}
        content="email"
        autoComplete="off"
        isOptional
      />
      <TextField
        control={control}
        name="idNumber"
        label={t(`parties.fields.idNumber.${kind}`)}
        content="identifier"
        returnKeyType="done"
        isOptional
      />
    </>
  );
}
