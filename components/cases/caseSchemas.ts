import { z } from 'zod';

import {
  createAmountSchema,
  createIdentifierSchema,
  createOptionalSchema,
  createTextSchema,
  optionalRecordIdSchema,
  selectionSchema,
} from '@/lib/validation';

const longTextSchema = createTextSchema(4000);

export function createCaseSchema(currencyDecimals: number) {
  return z.object({
    title: createTextSchema(),
    courtNumber: createOptionalSchema(createIdentifierSchema()),
    claimAmount: createOptionalSchema(createAmountSchema(currencyDecimals)),
    partyId: optionalRecordIdSchema,
    contractId: optionalRecordIdSchema,
    chequeId: optionalRecordIdSchema,
    assigneeId: optionalRecordIdSchema,
    description: createOptionalSchema(longTextSchema),
  });
}

export type CaseFormInput = z.input<ReturnType<typeof createCaseSchema>>;
export type CaseValues = z.output<ReturnType<typeof createCaseSchema>>;

export const hearingSchema = z.object({
  date: selectionSchema,
  time: selectionSchema,
  court: createTextSchema(),
  notes: createOptionalSchema(longTextSchema),
});

export type HearingValues = z.output<typeof hearingSchema>;

export const noteSchema = z.object({ note: longTextSchema });

export const transitionSchema = z.object({ note: createOptionalSchema(longTextSchema) });
