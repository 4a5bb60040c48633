import Big from 'big.js';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Formatter } from '@/lib/format';
import { parseDecimalInput } from '@/lib/format/digits';
import {
  createAmountSchema,
  createOptionalSchema,
  optionalRecordIdSchema,
  recordIdSchema,
  selectionSchema,
  toMessageKey,
} from '@/lib/validation';
import type { JournalLineResponse } from '@/store/api';

import { formatAccountLabel } from './labels';

const MAX_MEMO_LENGTH = 500;
export const MAX_LINE_COUNT = 1000;

function parseAmount(text: string): Big {
  return Big(parseDecimalInput(text) ?? 0);
}

export function createEntrySchema(decimals: number) {
  const sideSchema = createOptionalSchema(
    createAmountSchema(decimals, { allowZero: true }),
  ).transform((amount) => amount ?? '0');

  const lineSchema = z
    .object({
      accountId: recordIdSchema,
      debit: sideSchema,
      credit: sideSchema,
      buildingId: optionalRecordIdSchema,
    })
    .refine(({ debit, credit }) => parseAmount(debit).gt(0) || parseAmount(credit).gt(0), {
      path: ['debit'],
      error: toMessageKey('accounting.entry.amountRequired'),
    })
    .refine(({ debit, credit }) => parseAmount(debit).eq(0) || parseAmount(credit).eq(0), {
      path: ['credit'],
      error: toMessageKey('accounting.entry.oneSideOnly'),
    });

  return z.object({
    date: selectionSchema,
    memo: z.string().trim().max(MAX_MEMO_LENGTH, toMessageKey('errors.fieldErrorCodes.too_long')),
    lines: z.array(lineSchema),
  });
}

export type EntryFormInput = z.input<ReturnType<typeof createEntrySchema>>;
export type EntryValues = z.output<ReturnType<typeof createEntrySchema>>;
export type EntryControl = Control<EntryFormInput, unknown, EntryValues>;
type LineInput = EntryFormInput['lines'][number];

export const EMPTY_LINE: LineInput = { accountId: null, debit: '', credit: '', buildingId: null };

export function toLineInput(formatter: Formatter, line: JournalLineResponse): LineInput {
  const accountLabel = formatAccountLabel(formatter, line.accountCode, line.accountName);
  return {
    accountId: { id: line.accountId, label: accountLabel },
    debit: Big(line.debit).gt(0) ? line.debit : '',
    credit: Big(line.credit).gt(0) ? line.credit : '',
    buildingId: line.buildingId ? { id: line.buildingId, label: line.buildingName ?? '' } : null,
  };
}

/** Sums typed or stored amounts. Text that is not yet a number counts as zero. */
export function sumLines(lines: Pick<LineInput, 'debit' | 'credit'>[]) {
  const debit = lines.reduce((sum, line) => sum.plus(parseAmount(line.debit)), Big(0));
  const credit = lines.reduce((sum, line) => sum.plus(parseAmount(line.credit)), Big(0));
  return { debit, credit, difference: debit.minus(credit) };
}

/** Returns a new line with the amount that would balance `lines`. */
export function createBalancingLine(lines: LineInput[]): LineInput {
  const { difference } = sumLines(lines);
  if (difference.eq(0)) return EMPTY_LINE;
  return { ...EMPTY_LINE, [difference.gt(0) ? 'credit' : 'debit']: difference.abs().toFixed() };
}
