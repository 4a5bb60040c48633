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

/** Counts up by one, keeping the prefix and the leading zeros. */
function incrementChequeNumber(chequeNumber: string): string | undefined {
  const [, prefix, digits] = /^(.*?)(\d+)$/.exec(chequeNumber) ?? [];
  return digits && prefix + Big(digits).plus(1).toFixed().padStart(digits.length, '0');
}

/** Returns the number of the row after `numberedRows`. Past the preview, it follows their last. */
export function getNextChequeNumber(
  numberedRows: ScheduleRow[],
  { installments }: SchedulePreview,
): string | null | undefined {
  const installment = installments[numberedRows.length];
  if (installment) return installment.chequeNumber;
  const hasSeries = Boolean(installments[0]?.chequeNumber);
  const lastNumber = numberedRows.filter((row) => row.chequeNumber).at(-1)?.chequeNumber;
  return hasSeries && lastNumber ? incrementChequeNumber(lastNumber) : undefined;
}

/** Gives each row that has no number of its own the next one of the previewed series. */
export function addChequeNumbers(rows: ScheduleRow[], preview: SchedulePreview): ScheduleRow[] {
  const numberedRows: ScheduleRow[] = [];
  for (const row of rows) {
    numberedRows.push({ chequeNumber: getNextChequeNumber(numberedRows, preview), ...row });
  }
  return numberedRows;
}

export function addVat(amount: string, vatRate: string, decimals: number): string {
  const vatAmount = Big(amount).times(vatRate).div(100).round(decimals, Big.roundHalfUp);
  return vatAmount.plus(amount).toFixed(decimals);
}

export function sumAmounts(amounts: string[]): Big {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}
