import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice, useSnackbar } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import {
  type ContractResponse,
  type LeaseInput,
  type RenewalPreview,
  useRenewContractMutation,
} from '@/store/api';

import { ContractFields } from './ContractFields';
import { toContractFormInput } from './contractFormInput';
import type { ContractValues } from './contractSchema';
import { formatContractNumber } from './contractTerm';
import { useContractForm } from './useContractForm';

interface RenewalFormProps {
  contract: ContractResponse;
  preview: RenewalPreview;
}

export function RenewalForm({ contract, preview }: RenewalFormProps) {
  const { depositHeld, balance } = preview;
  const number = formatContractNumber(contract.number);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const [renewContract] = useRenewContractMutation();
  const { form, buildRequestParts } = useContractForm(
    toContractFormInput(formatter, { ...contract, ...preview, notes: null }),
  );

  async function saveRenewal(values: ContractValues, status: LeaseInput['status']) {
    const { terms, plan } = await buildRequestParts(values);
    // A renewal keeps the unit, so its request has none.
    const body = { ...terms, ...plan, status, unitId: undefined };
    const successor = await renewContract({ id: contract.id, body }).unwrap();
    router.replace(`/contracts/${successor.id}`);
    showSuccess(t('rent.renew.success'));
  }

  return (
    <FormScreen
      title={t('rent.renew.title', { number })}
      form={form}
      submitLabel={t('rent.renew.action')}
      onSubmit={(values) => saveRenewal(values, 'active')}
      secondarySubmit={{
        label: t('contracts.saveDraft'),
        onSubmit: (values) => saveRenewal(values, 'draft'),
      }}
    >
      {depositHeld !== null && Big(depositHeld).gt(0) && (
        <Notice message={t('rent.renew.depositMoves', { amount: depositHeld })} />
      )}
      {balance !== null && Big(balance).gt(0) && (
        <Notice tone="warning" message={t('rent.renew.balanceStays', { amount: balance })} />
      )}
      <ContractFields
        form={form}
        planMode="withCheques"
        isUnitFixed
        minimumStartDate={preview.startDate}
      />
    </FormScreen>
  );
}
