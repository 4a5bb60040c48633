import Big from 'big.js';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BankField } from '@/components/bankAccounts/BankField';
import {
  Button,
  ChoiceField,
  DateField,
  FormScreen,
  goBack,
  Notice,
  RowGroup,
  SwitchField,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { type SettlementPreview, useSettleContractMutation } from '@/store/api';

import { AmountRow, BalanceRow } from './AmountRow';
import { LeaseHeaderRow } from './LeaseHeaderRow';
import { OwnBankAccountField } from './OwnBankAccountField';
import { REFUND_METHODS, settlementSchema, type SettlementValues } from './rentSchemas';
import { useDefaultBankAccount } from './useDefaultBankAccount';

interface SettlementFormProps {
  contractId: string;
  preview: SettlementPreview;
}

export function SettlementForm({ contractId, preview }: SettlementFormProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const canAddFee = usePermission('payments').canCreate;
  const canWriteCheque = usePermission('cheques').canCreate;
  const [settleContract] = useSettleContractMutation();
  const form = useZodForm(settlementSchema, {
    date: today,
    paymentMethod: 'transfer',
    bankAccountId: null,
    chequeNumber: '',
    chequeBank: '',
    writeOff: false,
  });
  useDefaultBankAccount(form);
  const { control } = form;
  const paymentMethod = useWatch({ control, name: 'paymentMethod' });
  const hasRefund = Big(preview.refundAmount).gt(0);
  const hasDebt = Big(preview.debtAmount).gt(0);
  const refundMethods = REFUND_METHODS.filter((method) => method !== 'cheque' || canWriteCheque);

  async function submitSettlement(values: SettlementValues) {
    const bankAccountId = values.paymentMethod === 'cash' ? null : values.bankAccountId;
    const body = { ...values, bankAccountId, expectedNetBalance: preview.netBalance };
    await settleContract({ id: contractId, body }).unwrap();
    goBack();
    showSuccess(t('rent.settle.success'));
  }

  return (
    <FormScreen
      title={t('rent.settle.title')}
      form={form}
      submitLabel={t('rent.settle.confirm')}
      onSubmit={submitSettlement}
    >
      <LeaseHeaderRow contractId={contractId} />
      <RowGroup>
        <BalanceRow balance={preview.balance} />
        <AmountRow label={t('rent.settle.depositToApply')} amount={preview.depositHeld} />
        {Big(preview.pendingRefundAmount).gt(0) && (
          <AmountRow label={t('rent.settle.pendingRefund')} amount={preview.pendingRefundAmount} />
        )}
        {hasDebt ? (
          <AmountRow label={t('rent.settle.debt')} amount={preview.debtAmount} color="danger" />
        ) : (
          <AmountRow
            label={t('rent.settle.refund')}
            amount={preview.refundAmount}
            color="success"
          />
        )}
      </RowGroup>
      {canAddFee && (
        <Button
          variant="text"
          icon="add"
          label={t('rent.settle.addFee')}
          onPress={() => router.push({ pathname: '/fees/new', params: { contractId } })}
        />
      )}
      <DateField
        control={control}
        name="date"
        label={t('rent.fields.date')}
        minimumDate={preview.earliestDate}
        maximumDate={today}
      />
      {hasDebt && (
        <SwitchField
          control={control}
          name="writeOff"
          label={t('rent.settle.writeOff')}
          hint={t('rent.settle.writeOffHint')}
        />
      )}
      {hasRefund && (
        <ChoiceField
          control={control}
          name="paymentMethod"
          label={t('rent.settle.refundMethod')}
          options={refundMethods.map((value) => ({
            value,
            label: t(`rent.paymentMethods.${value}`),
          }))}
        />
      )}
      {hasRefund && paymentMethod !== 'cash' && (
        <OwnBankAccountField
          control={control}
          name="bankAccountId"
          label={t('rent.fields.payingAccount')}
        />
      )}
      {hasRefund && paymentMethod === 'cheque' && (
        <>
          <TextField
            control={control}
            name="chequeNumber"
            label={t('rent.fields.chequeNumber')}
            content="identifier"
            inputMode="numeric"
          />
          <BankField control={control} name="chequeBank" label={t('rent.fields.chequeBank')} />
          <Notice message={t('rent.settle.chequeHint')} />
        </>
      )}
    </FormScreen>
  );
}
