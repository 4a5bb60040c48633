import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RequestDetailView } from '@/components/requests/RequestDetailView';
import { QueryScreen } from '@/components/ui';
import { useGetRequestQuery } from '@/store/api';

export default function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });

  return (
    <QueryScreen title={t('requests.detailTitle')} query={query}>
      {(request) => <RequestDetailView request={request} query={query} />}
    </QueryScreen>
  );
}
