import { addCalendarMonths } from '@/lib/dates';
import { formatSerialNumber } from '@/lib/format/serialNumber';
import type { ChequeSummary } from '@/store/api';

export type ChequeStatus = ChequeSummary['status'];
export type ChequeDirection = ChequeSummary['direction'];
export type Transition = 'deposit' | 'clear' | 'bounce' | 'cancel';

export const CHEQUE_DIRECTIONS = ['in', 'out'] as const;
export const CHEQUE_PURPOSES = ['rent', 'deposit', 'guarantee', 'other'] as const;
export const CHEQUE_STATUSES = ['pending', 'deposited', 'cleared', 'bounced', 'cancelled'] as const;

/** The server's limit for one deposit batch or one batch clearing. */
export const MAX_BATCH_CHEQUE_COUNT = 200;
const STALE_AFTER_MONTHS = 6;

/** Banks commonly refuse a cheque this long after its date. */
export function isStale(dueDate: string, today: string): boolean {
  return addCalendarMonths(dueDate, STALE_AFTER_MONTHS) < today;
}

export function isOverdue({ status, purpose, dueDate }: ChequeSummary, today: string): boolean {
  return status === 'pending' && purpose !== 'guarantee' && dueDate < today;
}

/** Returns the section of a transition's texts. Arabic has a word for clearing in each direction. */
export function getTransitionKey(transition: Transition, direction: ChequeDirection) {
  const name = transition === 'clear' && direction === 'out' ? 'clearOutward' : transition;
  return `cheques.transitions.${name}` as const;
}

export function formatBatchNumber(batchNumber: number): string {
  return formatSerialNumber('D', batchNumber);
}
