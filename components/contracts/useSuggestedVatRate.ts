import Big from 'big.js';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useListCountriesQuery } from '@/store/api';

const COMMERCIAL_UNIT_TYPES = ['office', 'shop', 'warehouse'];

/** `getVatRate` returns the country's rate for a commercial `unitType`, and otherwise ''. */
export function useSuggestedVatRate() {
  const { company } = useActiveCompany();
  const { data: countries, isLoading } = useListCountriesQuery();
  const rate = countries?.items.find(({ code }) => code === company.country)?.commercialVatRate;

  function getVatRate(unitType = ''): string {
    return rate && Big(rate).gt(0) && COMMERCIAL_UNIT_TYPES.includes(unitType) ? rate : '';
  }

  return { getVatRate, isLoading };
}
