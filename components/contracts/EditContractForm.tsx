import { useTranslation } from 'react-i18next';

import { FormScreen, goBack, Notice, useSnackbar } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useFormatter } from '@/lib/format';
import { type ContractResponse, type LeaseAccount, useUpdateContractMutation } from '@/store/api';

import { ContractFields } from './ContractFields';
import { toContractFormInput } from './contractFormInput';
import type { ContractValues } from './contractSchema';
import { getTermsKey } from './rentTerms';
import { useContractForm } from './useContractForm';

interface EditContractFormProps {
  contract: ContractResponse;
  /** Absent without a unit, or without permission to view payments. */
  account?: LeaseAccount;
}

export function EditContractForm({ contract, account }: EditContractFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const [updateContract] = useUpdateContractMutation();
  const version = useInitialValue(contract.version);
  const rentCharges = account?.charges.filter(({ kind }) => kind === 'rent');
  const { form, buildRequestParts } = useContractForm({
    ...toContractFormInput(formatter, contract),
    editedSchedule: rentCharges
      ? {
          termsKey: getTermsKey(contract),
          rows: rentCharges.map(({ dueDate, amount }) => ({ dueDate, amount })),
        }
      : null,
  });
  const isInRenewal = Boolean(contract.previousContractId ?? contract.successorContractId);

  async function saveContract(values: ContractValues) {
    const { terms, plan } = await buildRequestParts(values);
    const leaseUpdate = { ...terms, schedule: plan.schedule, version };
    await updateContract({ id: contract.id, leaseUpdate }).unwrap();
    goBack();
    showSuccess(t('contracts.saved'));
  }

  return (
    <FormScreen title={t('contracts.edit')} form={form} onSubmit={saveContract}>
      {rentCharges?.some(({ cheques }) => cheques.length > 0) && (
        <Notice message={t('rent.plan.chequesUnchanged')} />
      )}
      <ContractFields
        form={form}
        planMode={contract.unitId && !account ? 'hidden' : 'scheduleOnly'}
        isUnitFixed={isInRenewal || account?.hasReceipts}
      />
    </FormScreen>
  );
}
