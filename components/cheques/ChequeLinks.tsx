import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toLinkedAccountOption } from '@/components/bankAccounts/linkedAccount';
import { formatContractNumber } from '@/components/contracts/contractTerm';
import { PartyRow } from '@/components/parties/PartyRow';
import { AmountText, KeyValueRow, ListRow, RowGroup } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { ChequeResponse } from '@/store/api';

import { formatBatchNumber } from './chequeRules';
import { ChequeStatusChip } from './ChequeStatusChip';

/** The records that a cheque refers to, and the cheques that replace it. */
export function ChequeLinks({ cheque }: { cheque: ChequeResponse }) {
  const { direction, partyId, partyName, contractNumber, unitCode, depositBatchNumber } = cheque;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatIdentifier, joinDetails } = formatter;
  const canViewContract = usePermission('contracts').canView;
  const account = toLinkedAccountOption(formatter, cheque);

  return (
    <RowGroup>
      {!!partyId && !!partyName && (
        <PartyRow
          party={{ id: partyId, name: partyName }}
          subtitle={t(`cheques.fields.party.${direction}`)}
        />
      )}
      {!!contractNumber && (
        <ListRow
          icon="document-text-outline"
          title={t('contracts.numberedTitle', { number: formatContractNumber(contractNumber) })}
          subtitle={joinDetails(cheque.buildingName, unitCode && formatIdentifier(unitCode))}
          onPress={
            canViewContract ? () => router.push(`/contracts/${cheque.contractId}`) : undefined
          }
        />
      )}
      {!!depositBatchNumber && (
        <ListRow
          icon="receipt-outline"
          title={t('cheques.batches.name', { number: formatBatchNumber(depositBatchNumber) })}
          subtitle={cheque.bankAccountName}
          onPress={() => router.push(`/deposit-batches/${cheque.depositBatchId}`)}
        />
      )}
      {!!cheque.replacedChequeId && (
        <ListRow
          icon="swap-horizontal-outline"
          tone="danger"
          title={t('cheques.name', { number: cheque.replacedChequeNumber })}
          subtitle={t('cheques.replacement.replaced')}
          onPress={() => router.push(`/cheques/${cheque.replacedChequeId}`)}
        />
      )}
      {cheque.replacements.map(({ id, number, amount, dueDate, status }) => (
        <ListRow
          key={id}
          icon="swap-horizontal-outline"
          title={t('cheques.name', { number })}
          subtitle={joinDetails(t('cheques.replacement.title'), formatDate(dueDate))}
          trailing={
            <>
              <AmountText amount={amount} hideCurrency />
              <ChequeStatusChip status={status} direction={direction} />
            </>
          }
          onPress={() => router.push(`/cheques/${id}`)}
        />
      ))}
      {account && <KeyValueRow label={t('cheques.fields.account')} value={account.label} />}
      {!!cheque.notes && <KeyValueRow label={t('cheques.fields.notes')} value={cheque.notes} />}
    </RowGroup>
  );
}
