import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CaseForm } from '@/components/cases/CaseForm';
import { toCaseFormInput } from '@/components/cases/caseFormInput';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useGetCaseQuery } from '@/store/api';

export default function EditCaseScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetCaseQuery({ id });

  return (
    <RequirePermission screen="cases" action="canEdit" title={t('cases.edit')}>
      <QueryScreen title={t('cases.edit')} query={query}>
        {(legalCase) => (
          <CaseForm legalCase={legalCase} initialInput={toCaseFormInput(formatter, legalCase)} />
        )}
      </QueryScreen>
    </RequirePermission>
  );
}
