import { useTranslation } from 'react-i18next';

import { type CreateRecordSheetProps, FormSheet, useZodForm } from '@/components/ui';
import { useCreatePartyMutation } from '@/store/api';

import { PartyFields } from './PartyFields';
import { partySchema, type PartyValues, toPartyFormInput } from './partySchema';

export function CreatePartySheet({ initialText, onCreated, onClose }: CreateRecordSheetProps) {
  const { t } = useTranslation();
  const [createParty] = useCreatePartyMutation();
  const form = useZodForm(partySchema, toPartyFormInput({ name: initialText }));

  async function saveParty(partyInput: PartyValues) {
    const party = await createParty({ partyInput }).unwrap();
    onCreated({ id: party.id, label: party.name });
  }

  return (
    <FormSheet
      title={t('parties.new')}
      form={form}
      submitLabel={t('common.actions.add')}
      onSubmit={saveParty}
      onClose={onClose}
    >
      <PartyFields control={form.control} />
    </FormSheet>
  );
}
