import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartyDetail } from '@/components/parties/PartyDetail';
import { QueryScreen } from '@/components/ui';
import { useGetPartyQuery } from '@/store/api';

export default function PartyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPartyQuery({ id });

  return (
    <QueryScreen title={t('parties.detailTitle')} query={query}>
      {(party) => <PartyDetail party={party} query={query} />}
    </QueryScreen>
  );
}
