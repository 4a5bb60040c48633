import Big from 'big.js';
import { z } from 'zod';

import type { ZodForm } from '@/components/ui';
import {
  createAmountSchema,
  createIdentifierSchema,
  createOptionalSchema,
  createTextSchema,
  optionalLongTextSchema,
  optionalRecordIdSchema,
  recordIdListSchema,
  selectionSchema,
  toMessageKey,
} from '@/lib/validation';

export const PAYMENT_INTERVALS = [1, 2, 3, 4, 6, 12] as const;

const termSchema = z.object({ startDate: selectionSchema, endDate: selectionSchema });

const vatRateSchema = createAmountSchema(2, { allowZero: true }).refine(
  (rate) => Big(rate).lte(100),
  toMessageKey('errors.fieldErrorCodes.too_large'),
);

export const optionalVatRateSchema = createOptionalSchema(vatRateSchema).transform(
  (rate) => rate ?? '0',
);

export const chequeSeriesSchema = z.object({
  chequeBank: createOptionalSchema(createTextSchema()),
  firstChequeNumber: createOptionalSchema(
    createIdentifierSchema().pipe(z.string().regex(/\d$/, toMessageKey('rent.plan.lastDigit'))),
  ),
});

/** One row of the schedule. Without `chequeNumber` it follows the series, and null is no cheque. */
export interface ScheduleRow {
  dueDate: string;
  amount: string;
  chequeNumber?: string | null;
}

/** The user's own rows. They apply only while the terms still have `termsKey`. */
export interface EditedSchedule {
  termsKey: string;
  rows: ScheduleRow[];
}

export function createRentTermsSchema(currencyDecimals: number) {
  return termSchema.extend({
    amountBasis: z.enum(['total', 'monthly']),
    amount: createAmountSchema(currencyDecimals),
    paymentIntervalMonths: z.literal(PAYMENT_INTERVALS),
  });
}

export type RentTerms = z.output<ReturnType<typeof createRentTermsSchema>>;

export function createContractSchema(currencyDecimals: number) {
  const depositSchema = createAmountSchema(currencyDecimals, { allowZero: true });

  return createRentTermsSchema(currencyDecimals)
    .extend({
      ...chequeSeriesSchema.shape,
      editedSchedule: z.custom<EditedSchedule | null>(),
      partyIds: recordIdListSchema.refine(
        (ids) => ids.length > 0,
        toMessageKey('errors.fieldErrorCodes.required'),
      ),
      unitId: optionalRecordIdSchema,
      vatRate: optionalVatRateSchema,
      depositAmount: createOptionalSchema(depositSchema).transform((amount) => amount ?? '0'),
      notes: optionalLongTextSchema,
    })
    .refine(({ startDate, endDate }) => endDate > startDate, {
      path: ['endDate'],
      error: toMessageKey('errors.fieldErrorCodes.not_after_start'),
      // Without `when`, zod skips this rule while any other field is invalid.
      when: ({ value }) => termSchema.safeParse(value).success,
    });
}

export type ContractFormInput = z.input<ReturnType<typeof createContractSchema>>;
export type ContractFormState = ZodForm<ContractFormInput, ContractValues>;
export type ContractValues = z.output<ReturnType<typeof createContractSchema>>;
