import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CaseForm } from '@/components/cases/CaseForm';
import { EMPTY_CASE_INPUT } from '@/components/cases/caseFormInput';
import { ChequeCaseForm } from '@/components/cases/ChequeCaseForm';
import { RequirePermission } from '@/components/shell/RequirePermission';

/** The `chequeId` parameter prefills the form. */
export default function NewCaseScreen() {
  const { t } = useTranslation();
  const { chequeId } = useLocalSearchParams<{ chequeId?: string }>();

  return (
    <RequirePermission screen="cases" action="canCreate" title={t('cases.new')}>
      {chequeId ? (
        <ChequeCaseForm chequeId={chequeId} />
      ) : (
        <CaseForm initialInput={EMPTY_CASE_INPUT} />
      )}
    </RequirePermission>
  );
}
