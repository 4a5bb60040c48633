import Big from 'big.js';
import { z } from 'zod';

import {
  createAmountSchema,
  createOptionalSchema,
  createTextSchema,
  optionalRecordIdSchema,
  recordIdListSchema,
  selectionSchema,
  toMessageKey,
} from '@/lib/validation';

const MAX_NOTES_LENGTH = 4000;

export const PAYMENT_INTERVALS = [1, 2, 3, 4, 6, 12] as const;

const termSchema = z.object({ startDate: selectionSchema, endDate: selectionSchema });

const vatRateSchema = createAmountSchema(2, { allowZero: true }).refine(
  (rate) => Big(rate).lte(100),
  toMessageKey('errors.fieldErrorCodes.too_large'),
);

export function createContractSchema(currencyDecimals: number) {
  const depositSchema = createAmountSchema(currencyDecimals, { allowZero: true });

  return termSchema
    .extend({
      partyIds: recordIdListSchema.refine(
        (ids) => ids.length > 0,
        toMessageKey('errors.fieldErrorCodes.required'),
      ),
      unitId: optionalRecordIdSchema,
      amount: createAmountSchema(currencyDecimals),
      paymentIntervalMonths: z.literal(PAYMENT_INTERVALS),
      vatRate: createOptionalSchema(vatRateSchema).transform((rate) => rate ?? '0'),
      depositAmount: createOptionalSchema(depositSchema).transform((amount) => amount ?? '0'),
      notes: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
    })
    .refine(({ startDate, endDate }) => endDate > startDate, {
      path: ['endDate'],
      error: toMessageKey('errors.fieldErrorCodes.not_after_start'),
      // Without `when`, zod skips this rule while any other field is invalid.
      when: ({ value }) => termSchema.safeParse(value).success,
    });
}

export type ContractFormInput = z.input<ReturnType<typeof createContractSchema>>;
export type ContractValues = z.output<ReturnType<typeof createContractSchema>>;

export const terminationSchema = z.object({
  terminationDate: selectionSchema,
  reason: createOptionalSchema(createTextSchema()),
});

export type TerminationValues = z.output<typeof terminationSchema>;
