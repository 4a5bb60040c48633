import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AssigneeRow } from '@/components/assignees/AssigneeRow';
import { formatContractNumber } from '@/components/contracts/contractTerm';
import { PartyRow } from '@/components/parties/PartyRow';
import { ListRow, RowGroup } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { type CaseResponse, useUpdateCaseMutation } from '@/store/api';

/** The linked party, contract and cheque of a case, and its assignee. */
export function CaseLinks({ legalCase }: { legalCase: CaseResponse }) {
  const { id, version, partyId, partyName, partyKind, contractNumber, chequeNumber } = legalCase;
  const { t } = useTranslation();
  const canViewContract = usePermission('contracts').canView;
  const canViewCheque = usePermission('cheques').canView;
  const [updateCase] = useUpdateCaseMutation();

  return (
    <RowGroup>
      {partyId && partyName && partyKind && (
        <PartyRow
          party={{ id: partyId, name: partyName, kind: partyKind }}
          subtitle={t('cases.fields.partyId')}
        />
      )}
      {contractNumber !== null && (
        <ListRow
          icon="document-text-outline"
          title={t('contracts.numberedTitle', { number: formatContractNumber(contractNumber) })}
          onPress={
            canViewContract ? () => router.push(`/contracts/${legalCase.contractId}`) : undefined
          }
        />
      )}
      {chequeNumber !== null && (
        <ListRow
          icon="wallet-outline"
          title={t('cheques.name', { number: chequeNumber })}
          onPress={canViewCheque ? () => router.push(`/cheques/${legalCase.chequeId}`) : undefined}
        />
      )}
      <AssigneeRow
        record={legalCase}
        screen="cases"
        label={t('cases.fields.assigneeId')}
        unassignedLabel={t('cases.unassigned')}
        successMessage={t('cases.saved')}
        onAssign={(assigneeId) => updateCase({ id, caseUpdate: { assigneeId, version } }).unwrap()}
      />
    </RowGroup>
  );
}
