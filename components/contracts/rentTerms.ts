import Big from 'big.js';

import type { PreviewScheduleApiArg, SchedulePreview } from '@/store/api';

import type { EditedSchedule, RentTerms, ScheduleRow } from './contractSchema';

/** Identifies the terms that a schedule follows from. */
export function getTermsKey(terms: Omit<RentTerms, 'amountBasis'>): string {
  const { amount, startDate, endDate, paymentIntervalMonths } = terms;
  return [Big(amount).toFixed(), startDate, endDate, paymentIntervalMonths].join();
}

export function toPreviewArgs(
  terms: RentTerms,
  firstChequeNumber: string | null,
): PreviewScheduleApiArg {
  const { amountBasis, amount, startDate, endDate, paymentIntervalMonths } = terms;
  return {
    ...(amountBasis === 'monthly' ? { monthlyRent: amount } : { amount }),
    startDate,
    endDate,
    paymentIntervalMonths,
    firstChequeNumber: firstChequeNumber ?? undefined,
  };
}

/** Returns the user's rows if they belong to the previewed terms, or else the computed ones. */
export function getScheduleRows(
  preview: SchedulePreview,
  termsKey: string,
  editedSchedule: EditedSchedule | null,
): ScheduleRow[] {
  if (editedSchedule?.termsKey === termsKey) return editedSchedule.rows;
  return preview.installments.map(({ dueDate, amount }) => ({ dueDate, amount }));
}

/** Gives each row that has no number of its own the next one of the previewed series. */
export function addChequeNumbers(rows: ScheduleRow[], preview: SchedulePreview): ScheduleRow[] {
  return rows.map((row, index) => ({
    chequeNumber: preview.installments[index]?.chequeNumber,
    ...row,
  }));
}

export function addVat(amount: string, vatRate: string, decimals: number): string {
  const vatAmount = Big(amount).times(vatRate).div(100).round(decimals, Big.roundHalfUp);
  return vatAmount.plus(amount).toFixed(decimals);
}

export function sumAmounts(amounts: string[]): Big {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}
