import { z } from 'zod';

import {
  createAmountSchema,
  createIdentifierSchema,
  createOptionalSchema,
  createTextSchema,
  longTextSchema,
  optionalLongTextSchema,
  optionalRecordIdSchema,
  selectionSchema,
} from '@/lib/validation';

export const RECEIPT_METHODS = ['transfer', 'cash', 'card'] as const;
export const RECEIPT_PURPOSES = ['rent', 'deposit'] as const;
export const REFUND_METHODS = ['transfer', 'cash', 'cheque'] as const;

export const receiptUpdateSchema = z.object({
  reference: createOptionalSchema(createIdentifierSchema()),
  notes: optionalLongTextSchema,
});

export function createReceiptSchema(currencyDecimals: number) {
  return z.object({
    purpose: z.enum(RECEIPT_PURPOSES),
    amount: createAmountSchema(currencyDecimals),
    date: selectionSchema,
    paymentMethod: z.enum(RECEIPT_METHODS),
    bankAccountId: optionalRecordIdSchema,
    ...receiptUpdateSchema.shape,
  });
}

export function createFeeSchema(currencyDecimals: number) {
  return z.object({
    amount: createAmountSchema(currencyDecimals),
    description: createTextSchema(),
    dueDate: selectionSchema,
  });
}

export const voidSchema = z.object({ reason: longTextSchema });

export const terminationSchema = z.object({
  terminationDate: selectionSchema,
  reason: optionalLongTextSchema,
  cancelChequeIds: z.array(z.string()),
});

export const settlementSchema = z.object({
  date: selectionSchema,
  paymentMethod: z.enum(REFUND_METHODS),
  bankAccountId: optionalRecordIdSchema,
  chequeNumber: createOptionalSchema(createIdentifierSchema()),
  chequeBank: createOptionalSchema(createTextSchema()),
  writeOff: z.boolean(),
});

export type ReceiptValues = z.output<ReturnType<typeof createReceiptSchema>>;
export type ReceiptUpdateValues = z.output<typeof receiptUpdateSchema>;
export type FeeValues = z.output<ReturnType<typeof createFeeSchema>>;
export type VoidValues = z.output<typeof voidSchema>;
export type TerminationValues = z.output<typeof terminationSchema>;
export type SettlementValues = z.output<typeof settlementSchema>;
