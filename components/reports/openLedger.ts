import { router } from 'expo-router';

import type { DateRange } from './periods';

export interface LedgerLinkParams extends DateRange {
  buildingId?: string;
  buildingName?: string;
}

/** Drills down from a report's row to the lines behind it. */
export function openLedger(accountId: string, params: LedgerLinkParams): void {
  router.push({ pathname: '/accounts/[id]', params: { id: accountId, ...params } });
}
