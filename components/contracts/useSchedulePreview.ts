import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type PreviewScheduleApiArg, usePreviewScheduleQuery } from '@/store/api';

import {
  chequeSeriesSchema,
  type ContractFormInput,
  type ContractFormState,
  createRentTermsSchema,
} from './contractSchema';
import { toPreviewArgs } from './rentTerms';

const DEBOUNCE_DELAY_MS = 250;

function parsePreviewInput(
  values: ContractFormInput,
  currencyDecimals: number,
  hasChequeNumbers: boolean,
) {
  const { data: terms } = createRentTermsSchema(currencyDecimals).safeParse(values);
  const { data: series } = chequeSeriesSchema.safeParse(values);
  const isNeeded = Boolean(values.unitId) || values.amountBasis === 'monthly';
  const isValid = terms && terms.endDate > terms.startDate;
  return {
    terms: isNeeded && isValid ? terms : undefined,
    firstChequeNumber: hasChequeNumbers ? (series?.firstChequeNumber ?? null) : null,
  };
}

/**
 * Asks the server for the schedule of the typed terms. `terms` is absent until they are valid.
 * Without `hasChequeNumbers`, typing the first cheque number does not render the caller.
 */
export function useSchedulePreview(form: ContractFormState, { hasChequeNumbers = false } = {}) {
  const { company } = useActiveCompany();
  // With `compute`, a change to any other field renders nothing.
  const { terms, firstChequeNumber } = useWatch({
    control: form.control,
    compute: (values) => parsePreviewInput(values, company.currencyDecimals, hasChequeNumbers),
  });

  // As text, equal arguments stay one value between renders.
  const argsText = terms && JSON.stringify(toPreviewArgs(terms, firstChequeNumber));
  const debouncedText = useDebouncedValue(argsText, DEBOUNCE_DELAY_MS);
  const query = usePreviewScheduleQuery(
    debouncedText ? (JSON.parse(debouncedText) as PreviewScheduleApiArg) : skipToken,
  );
  const isCurrent = argsText === debouncedText;

  return {
    terms,
    query: isCurrent ? query : { ...query, currentData: undefined, isFetching: true },
  };
}
