import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Assignee, AssigneeSheet } from '@/components/assignees/AssigneeSheet';
import { formatContractNumber } from '@/components/contracts/contractTerm';
import { PartyRow } from '@/components/parties/PartyRow';
import { ListRow, RowGroup, useAction } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import { type CaseResponse, useUpdateCaseMutation } from '@/store/api';

/** The linked party, contract and cheque of a case, and its assignee. */
export function CaseLinks({ legalCase }: { legalCase: CaseResponse }) {
  const { partyId, partyName, partyKind, contractNumber, chequeNumber } = legalCase;
  const { t } = useTranslation();
  const canViewContract = usePermission('contracts').canView;
  const canViewCheque = usePermission('cheques').canView;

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
      <AssigneeRow legalCase={legalCase} />
    </RowGroup>
  );
}

function AssigneeRow({ legalCase }: { legalCase: CaseResponse }) {
  const { id, version, assigneeId, assigneeName } = legalCase;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { canEdit } = usePermission('cases');
  const { runAction } = useAction();
  const [updateCase] = useUpdateCaseMutation();
  const [isPicking, setIsPicking] = useState(false);

  function assignCase(assignee: Assignee | null) {
    const caseUpdate = { assigneeId: assignee?.id ?? null, version };
    void runAction({
      request: () => updateCase({ id, caseUpdate }).unwrap(),
      successMessage: t('cases.saved'),
    });
  }

  return (
    <>
      <ListRow
        icon={assigneeId ? 'person-circle-outline' : 'person-add-outline'}
        tone={assigneeId ? 'success' : 'neutral'}
        title={assigneeName ?? t('cases.unassigned')}
        subtitle={t('cases.fields.assigneeId')}
        onPress={canEdit && isOnline ? () => setIsPicking(true) : undefined}
      />
      {isPicking && (
        <AssigneeSheet
          title={t('cases.fields.assigneeId')}
          screen="cases"
          selectedId={assigneeId}
          onSelect={assignCase}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
