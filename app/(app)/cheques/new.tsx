import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChequeForm } from '@/components/cheques/ChequeForm';
import { getContractDefaults, getReplacementDefaults } from '@/components/cheques/chequeSchema';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetChequeQuery, useGetContractQuery } from '@/store/api';

type RouteParams = { direction?: string; contractId?: string; replacedChequeId?: string };

/** `direction` and `contractId` prefill the form. `replacedChequeId` names a bounced cheque. */
export default function NewChequeScreen() {
  const { t } = useTranslation();
  const { contractId, replacedChequeId, ...params } = useLocalSearchParams<RouteParams>();
  const direction = params.direction === 'out' ? 'out' : 'in';
  const bouncedQuery = useGetChequeQuery(replacedChequeId ? { id: replacedChequeId } : skipToken);
  const contractQuery = useGetContractQuery(contractId ? { id: contractId } : skipToken);
  const title = t(replacedChequeId ? 'cheques.replacement.title' : 'cheques.new');

  function renderForm() {
    if (replacedChequeId) {
      return (
        <QueryScreen title={title} query={bouncedQuery}>
          {(bounced) => <ChequeForm title={title} cheque={getReplacementDefaults(bounced)} />}
        </QueryScreen>
      );
    }
    if (contractId) {
      return (
        <QueryScreen title={title} query={contractQuery}>
          {(contract) => (
            <ChequeForm title={title} cheque={{ ...getContractDefaults(contract), direction }} />
          )}
        </QueryScreen>
      );
    }
    return <ChequeForm title={title} cheque={{ direction }} />;
  }

  return (
    <RequirePermission screen="cheques" action="canCreate" title={title}>
      {renderForm()}
    </RequirePermission>
  );
}
