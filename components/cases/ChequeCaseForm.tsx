import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { useGetChequeQuery } from '@/store/api';

import { CaseForm } from './CaseForm';
import { createChequeCaseInput } from './caseFormInput';

/** The form of a new case, prefilled from a cheque. It links only what the user may view. */
export function ChequeCaseForm({ chequeId }: { chequeId: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canViewParties = usePermission('parties').canView;
  const canViewContracts = usePermission('contracts').canView;
  const query = useGetChequeQuery({ id: chequeId });

  return (
    <QueryScreen title={t('cases.new')} query={query}>
      {(cheque) => (
        <CaseForm
          initialInput={createChequeCaseInput(t, formatter, {
            ...cheque,
            partyId: canViewParties ? cheque.partyId : null,
            contractId: canViewContracts ? cheque.contractId : null,
          })}
        />
      )}
    </QueryScreen>
  );
}
