import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, goBack, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type PartyResponse, useCreatePartyMutation, useUpdatePartyMutation } from '@/store/api';

import { PartyFields } from './PartyFields';
import { partySchema, type PartyValues, toPartyFormInput } from './partySchema';

interface PartyFormProps {
  /** The party to edit. Without it, the form creates one. */
  party?: PartyResponse;
}

export function PartyForm({ party }: PartyFormProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [createParty] = useCreatePartyMutation();
  const [updateParty] = useUpdatePartyMutation();
  const version = useInitialValue(party?.version);
  const form = useZodForm(partySchema, toPartyFormInput(party));

  async function saveParty(values: PartyValues) {
    if (party) {
      await updateParty({ id: party.id, partyUpdate: { ...values, version } }).unwrap();
      goBack();
    } else {
      const { id } = await createParty({ partyInput: values }).unwrap();
      router.replace(`/parties/${id}`);
    }
    showSuccess(t('parties.saved'));
  }

  return (
    <FormScreen title={t(party ? 'parties.edit' : 'parties.new')} form={form} onSubmit={saveParty}>
      <PartyFields control={form.control} />
    </FormScreen>
  );
}
