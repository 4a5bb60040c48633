import type { TFunction } from 'i18next';

import { countDaysBetween } from '@/lib/dates';
import { formatSerialNumber } from '@/lib/format/serialNumber';
import type { ContractSummary } from '@/store/api';

const RENEWAL_WINDOW_DAYS = 60;

type Term = Pick<ContractSummary, 'status' | 'startDate' | 'endDate' | 'terminationDate'>;

export function formatContractNumber(contractNumber: number): string {
  return formatSerialNumber('C', contractNumber);
}

export function isEndingSoon(endDate: string, today: string): boolean {
  return countDaysBetween(today, endDate) <= RENEWAL_WINDOW_DAYS;
}

/** Returns the part of the term that has passed, from 0 to 1. */
export function getElapsedFraction(term: Term, today: string): number {
  if (term.status === 'draft') return 0;
  const elapsedDays = countDaysBetween(term.startDate, term.terminationDate ?? today) + 1;
  const termDays = countDaysBetween(term.startDate, term.endDate) + 1;
  return Math.min(Math.max(elapsedDays / termDays, 0), 1);
}

export function describeEndDate(t: TFunction, endDate: string, today: string): string {
  if (endDate < today) return t('contracts.term.ended', { date: endDate });
  if (endDate === today) return t('contracts.term.endsToday');
  return isEndingSoon(endDate, today)
    ? t('contracts.term.endsIn', { count: countDaysBetween(today, endDate) })
    : t('contracts.term.ends', { date: endDate });
}

/** Names the date of the term that matters today. */
export function describeTerm(t: TFunction, term: Term, today: string): string {
  if (term.terminationDate) return t('contracts.term.terminated', { date: term.terminationDate });
  if (term.status === 'draft' || term.startDate > today) {
    return t('contracts.term.starts', { date: term.startDate });
  }
  return describeEndDate(t, term.endDate, today);
}
