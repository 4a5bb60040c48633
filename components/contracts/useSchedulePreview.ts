import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type PreviewScheduleApiArg, usePreviewScheduleQuery } from '@/store/api';

import {
  chequeSeriesSchema,
  type ContractFormState,
  createRentTermsSchema,
} from './contractSchema';
import { toPreviewArgs } from './rentTerms';

const DEBOUNCE_DELAY_MS = 250;

/** Asks the server for the schedule of the typed terms. `terms` is absent until they are valid. */
export function useSchedulePreview(form: ContractFormState) {
  const { company } = useActiveCompany();
  const values = useWatch({ control: form.control });
  const { data: parsedTerms } = createRentTermsSchema(company.currencyDecimals).safeParse(values);
  const { data: series } = chequeSeriesSchema.safeParse(values);
  const isNeeded = Boolean(values.unitId) || values.amountBasis === 'monthly';
  const isValid = parsedTerms && parsedTerms.endDate > parsedTerms.startDate;
  const terms = isNeeded && isValid ? parsedTerms : undefined;

  // As text, equal arguments stay one value between renders.
  const argsText = terms && JSON.stringify(toPreviewArgs(terms, series?.firstChequeNumber ?? null));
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

export type SchedulePreviewState = ReturnType<typeof useSchedulePreview>;
