import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, goBack, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type CaseResponse, useCreateCaseMutation, useUpdateCaseMutation } from '@/store/api';

import { CaseFields } from './CaseFields';
import { type CaseFormInput, type CaseValues, createCaseSchema } from './caseSchemas';

interface CaseFormProps {
  /** The case to edit. Without it, the form creates one. */
  legalCase?: CaseResponse;
  initialInput: CaseFormInput;
}

export function CaseForm({ legalCase, initialInput }: CaseFormProps) {
  const { t } = useTranslation();
  const { company } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createCase] = useCreateCaseMutation();
  const [updateCase] = useUpdateCaseMutation();
  const version = useInitialValue(legalCase?.version);
  const form = useZodForm(createCaseSchema(company.currencyDecimals), initialInput);

  async function saveCase(values: CaseValues) {
    if (legalCase) {
      await updateCase({ id: legalCase.id, caseUpdate: { ...values, version } }).unwrap();
      goBack();
    } else {
      const { id } = await createCase({ caseInput: values }).unwrap();
      router.replace(`/cases/${id}`);
    }
    showSuccess(t('cases.saved'));
  }

  return (
    <FormScreen title={t(legalCase ? 'cases.edit' : 'cases.new')} form={form} onSubmit={saveCase}>
      <CaseFields control={form.control} />
    </FormScreen>
  );
}
