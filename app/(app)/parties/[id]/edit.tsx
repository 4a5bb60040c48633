import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartyForm } from '@/components/parties/PartyForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetPartyQuery } from '@/store/api';

export default function EditPartyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPartyQuery({ id });

  return (
    <RequirePermission screen="parties" action="canEdit" title={t('parties.edit')}>
      <QueryScreen title={t('parties.edit')} query={query}>
        {(party) => <PartyForm party={party} />}
      </QueryScreen>
    </RequirePermission>
  );
}
