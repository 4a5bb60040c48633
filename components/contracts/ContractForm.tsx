import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, useSnackbar } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { type LeaseInput, useCreateContractMutation } from '@/store/api';

import { ContractFields } from './ContractFields';
import { createEmptyContractInput } from './contractFormInput';
import type { ContractFormInput, ContractValues } from './contractSchema';
import { useContractForm } from './useContractForm';

interface ContractFormProps {
  /** The values that the new contract starts with. */
  prefill?: Partial<ContractFormInput>;
}

export function ContractForm({ prefill }: ContractFormProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createContract] = useCreateContractMutation();
  const { form, buildRequestParts } = useContractForm({
    ...createEmptyContractInput(today),
    ...prefill,
  });

  async function saveContract(values: ContractValues, status: LeaseInput['status']) {
    const { terms, plan } = await buildRequestParts(values);
    const { id } = await createContract({ leaseInput: { ...terms, ...plan, status } }).unwrap();
    router.replace(`/contracts/${id}`);
    showSuccess(t('contracts.saved'));
  }

  return (
    <FormScreen
      title={t('contracts.new')}
      form={form}
      onSubmit={(values) => saveContract(values, 'active')}
      secondarySubmit={{
        label: t('contracts.saveDraft'),
        onSubmit: (values) => saveContract(values, 'draft'),
      }}
    >
      <ContractFields form={form} planMode="withCheques" />
    </FormScreen>
  );
}
