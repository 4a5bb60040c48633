import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, goBack, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useFormatter } from '@/lib/format';
import {
  type LeaseInput,
  type ContractResponse,
  useCreateContractMutation,
  useUpdateContractMutation,
} from '@/store/api';

import { ContractFields } from './ContractFields';
import { createEmptyContractInput, toContractFormInput } from './contractFormInput';
import {
  type ContractFormInput,
  type ContractValues,
  createContractSchema,
} from './contractSchema';

interface ContractFormProps {
  /** The contract to edit. Without it, the form creates one. */
  contract?: ContractResponse;
  /** The values that a new contract starts with. */
  prefill?: Partial<ContractFormInput>;
}

export function ContractForm({ contract, prefill }: ContractFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company, today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createContract] = useCreateContractMutation();
  const [updateContract] = useUpdateContractMutation();
  const version = useInitialValue(contract?.version);
  const form = useZodForm(
    createContractSchema(company.currencyDecimals),
    contract
      ? toContractFormInput(formatter, contract)
      : { ...createEmptyContractInput(today), ...prefill },
  );

  async function saveContract(values: ContractValues, status: LeaseInput['status']) {
    if (contract) {
      await updateContract({ id: contract.id, leaseUpdate: { ...values, version } }).unwrap();
      goBack();
    } else {
      const { id } = await createContract({ leaseInput: { ...values, status } }).unwrap();
      router.replace(`/contracts/${id}`);
    }
    showSuccess(t('contracts.saved'));
  }

  return (
    <FormScreen
      title={t(contract ? 'contracts.edit' : 'contracts.new')}
      form={form}
      onSubmit={(values) => saveContract(values, 'active')}
      secondarySubmit={
        !contract && {
          label: t('contracts.saveDraft'),
          onSubmit: (values) => saveContract(values, 'draft'),
        }
      }
    >
      <ContractFields form={form} />
    </FormScreen>
  );
}
