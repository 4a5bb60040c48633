import Big from 'big.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText, InlineList, ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { type ChargeWithCheques, type LeaseAccount, useVoidFeeMutation } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { AmountRow, BalanceRow } from './AmountRow';
import { CollapsedRowGroup } from './CollapsedRowGroup';
import { LeaseChargeRow } from './LeaseChargeRow';
import { LeaseReceiptRow } from './LeaseReceiptRow';
import { VoidSheet } from './VoidSheet';

const RECEIPT_PAGE_SIZE = 12;

interface LeasePaymentsProps {
  contractId: string;
  account: LeaseAccount;
}

/** The charges, balance, receipts and settlement of one lease. */
export function LeasePayments({ contractId, account }: LeasePaymentsProps) {
  const { charges, settlementItems } = account;
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatter();
  const { today } = useActiveCompany();
  const { canEdit } = usePermission('payments');
  const [voidFee] = useVoidFeeMutation();
  const [feeToVoid, setFeeToVoid] = useState<ChargeWithCheques>();
  const receipts = usePagedQuery('listReceipts', { contractId, limit: RECEIPT_PAGE_SIZE });
  const chequeCount = [...account.otherCheques, ...charges.flatMap(({ cheques }) => cheques)]
    .length;

  function getPressHandler(charge: ChargeWithCheques) {
    const cheque = charge.cheques.at(-1);
    if (cheque) return () => router.push(`/cheques/${cheque.id}`);
    const isVoidable = canEdit && charge.kind === 'fee' && charge.state !== 'voided';
    return isVoidable ? () => setFeeToVoid(charge) : undefined;
  }

  return (
    <>
      {account.isSettled && (
        <Notice tone="success" icon="checkmark-circle" message={t('rent.settled')} />
      )}
      <CollapsedRowGroup>
        {charges.map((charge) => (
          <LeaseChargeRow key={charge.id} charge={charge} onPress={getPressHandler(charge)} />
        ))}
      </CollapsedRowGroup>
      <RowGroup>
        <BalanceRow balance={account.balance} />
        <AmountRow label={t('rent.figures.depositHeld')} amount={account.depositHeld} />
        {Big(account.depositDue).gt(0) && (
          <AmountRow
            label={t('rent.figures.depositDue')}
            amount={account.depositDue}
            color="warning"
          />
        )}
        {chequeCount > 0 && (
          <ListRow
            title={t('rent.allCheques', { total: chequeCount })}
            onPress={() => router.push({ pathname: '/cheques', params: { contractId } })}
          />
        )}
      </RowGroup>
      {settlementItems.length > 0 && <SectionHeader title={t('rent.settlementItems')} />}
      <RowGroup>
        {settlementItems.map(({ id, kind, date, amount, paymentMethod }) => (
          <ListRow
            key={id}
            title={t(`rent.settlementKinds.${kind}`)}
            subtitle={joinDetails(
              date > today ? t('rent.plannedFor', { date }) : formatDate(date),
              paymentMethod && t(`rent.paymentMethods.${paymentMethod}`),
            )}
            trailing={<AmountText amount={amount} hideCurrency />}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('rent.receipts.title')} />
      <InlineList
        query={receipts}
        emptyState={{ icon: 'receipt-outline', title: t('rent.receipts.empty') }}
      >
        {(items) => (
          <RowGroup>
            {items.map((receipt) => (
              <LeaseReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </RowGroup>
        )}
      </InlineList>
      {feeToVoid && (
        <VoidSheet
          title={t('rent.fees.void')}
          message={t('rent.fees.voidMessage', { amount: feeToVoid.totalAmount })}
          successMessage={t('rent.fees.voided')}
          onVoid={(body) => voidFee({ id: feeToVoid.id, body }).unwrap()}
          onClose={() => setFeeToVoid(undefined)}
        />
      )}
    </>
  );
}
