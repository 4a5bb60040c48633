import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChequeForm } from '@/components/cheques/ChequeForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetChequeQuery } from '@/store/api';

export default function EditChequeScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetChequeQuery({ id });
  const title = t('cheques.edit');

  return (
    <RequirePermission screen="cheques" action="canEdit" title={title}>
      <QueryScreen title={title} query={query}>
        {(cheque) => <ChequeForm title={title} cheque={cheque} />}
      </QueryScreen>
    </RequirePermission>
  );
}
