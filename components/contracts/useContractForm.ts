import { useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useLazyPreviewScheduleQuery } from '@/store/api';

import {
  type ContractFormInput,
  type ContractValues,
  createContractSchema,
} from './contractSchema';
import { addChequeNumbers, getTermsKey, toPreviewArgs } from './rentTerms';

/** The form that creates, edits and renews a contract, and the conversion of its values. */
export function useContractForm(defaultValues: ContractFormInput) {
  const { company } = useActiveCompany();
  const form = useZodForm(createContractSchema(company.currencyDecimals), defaultValues);
  const [previewSchedule] = useLazyPreviewScheduleQuery();

  /** Returns the contract's terms, and the schedule and cheques of a lease. */
  async function buildRequestParts(values: ContractValues) {
    const { amountBasis, editedSchedule, chequeBank, firstChequeNumber, ...terms } = values;
    const fetchPreview = () =>
      previewSchedule(toPreviewArgs(values, firstChequeNumber), true).unwrap();
    if (amountBasis === 'monthly') terms.amount = (await fetchPreview()).amount;
    if (!terms.unitId) return { terms, plan: {} };
    if (editedSchedule?.termsKey !== getTermsKey(terms)) {
      return { terms, plan: { chequeBank, firstChequeNumber } };
    }
    const schedule = firstChequeNumber
      ? addChequeNumbers(editedSchedule.rows, await fetchPreview())
      : editedSchedule.rows;
    return { terms, plan: { chequeBank, schedule } };
  }

  return { form, buildRequestParts };
}
