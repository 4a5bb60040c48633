import { router, useLocalSearchParams } from 'expo-router';

import type { GetChequeTotalsApiArg } from '@/store/api';

import { CHEQUE_STATUSES, type ChequeDirection } from './chequeRules';

const STATES = ['open', 'due_soon', 'to_deposit', 'needs_action'] as const;
const FINAL_STATUSES: StatusFilter[] = ['cleared', 'bounced', 'cancelled'];

export const STATUS_FILTERS = [...STATES, ...CHEQUE_STATUSES, 'all'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface ChequeFilter {
  direction: ChequeDirection;
  status: StatusFilter;
  bank?: string;
  dueFrom?: string;
  dueTo?: string;
  contractId?: string;
  partyId?: string;
}

type RouteParams = Partial<Record<keyof ChequeFilter | 'state', string>>;

/** Keeps the list's filter in the route parameters, so that a link can open any view of it. */
export function useChequeFilter() {
  const params = useLocalSearchParams<RouteParams>();
  const { bank, dueFrom, dueTo, contractId, partyId } = params;
  const requestedStatus = STATUS_FILTERS.find((value) => value === (params.state ?? params.status));
  const filter: ChequeFilter = {
    direction: params.direction === 'out' ? 'out' : 'in',
    status: requestedStatus ?? (contractId || partyId ? 'all' : 'open'),
    bank,
    dueFrom,
    dueTo,
    contractId,
    partyId,
  };

  function updateFilter(changes: Partial<ChequeFilter>) {
    router.setParams({ ...changes, ...(changes.status && { state: undefined }) });
  }

  return { filter, updateFilter };
}

export function toFilterArgs({ status, ...filter }: ChequeFilter): GetChequeTotalsApiArg {
  return {
    ...filter,
    state: STATES.find((value) => value === status),
    status: CHEQUE_STATUSES.find((value) => value === status),
  };
}

/** Finished cheques are listed newest first. */
export function getListOrder({ status }: ChequeFilter): 'asc' | 'desc' {
  return FINAL_STATUSES.includes(status) ? 'desc' : 'asc';
}
