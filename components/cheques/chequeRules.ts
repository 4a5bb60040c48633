import { addCalendarMonths } from '@/lib/dates';
import type { ChequeSummary } from '@/store/api';

export type ChequeStatus = ChequeSummary['status'];
export type ChequeDirection = ChequeSummary['direction'];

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

export function formatBatchNumber(batchNumber: number): string {
  return `D-${String(batchNumber).padStart(4, '0')}`;
}
