import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, Notice, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { type ContractResponse, useTerminateContractMutation } from '@/store/api';

import { terminationSchema, type TerminationValues } from './contractSchema';
import { formatContractNumber } from './contractTerm';

interface TerminateContractSheetProps {
  contract: ContractResponse;
  onClose: () => void;
}

export function TerminateContractSheet({ contract, onClose }: TerminateContractSheetProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [terminateContract] = useTerminateContractMutation();
  const form = useZodForm(terminationSchema, { terminationDate: today, reason: '' });

  async function submitTermination(body: TerminationValues) {
    await terminateContract({ id: contract.id, body }).unwrap();
    showSuccess(t('contracts.terminate.success'));
    onClose();
  }

  return (
    <FormSheet
      title={t('contracts.terminate.title', { number: formatContractNumber(contract.number) })}
      form={form}
      submitLabel={t('contracts.terminate.action')}
      isDestructive
      onSubmit={submitTermination}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('contracts.terminate.message')} />
      <DateField
        control={form.control}
        name="terminationDate"
        label={t('contracts.fields.terminationDate')}
        maximumDate={today}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('contracts.fields.terminationReason')}
        returnKeyType="done"
        isOptional
      />
    </FormSheet>
  );
}
