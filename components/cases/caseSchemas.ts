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

export function createCaseSchema(currencyDecimals: number) {
  return z.object({
    title: createTextSchema(),
    courtNumber: createOptionalSchema(createIdentifierSchema()),
    claimAmount: createOptionalSchema(createAmountSchema(currencyDecimals)),
    partyId: optionalRecordIdSchema,
    contractId: optionalRecordIdSchema,
    chequeId: optionalRecordIdSchema,
    assigneeId: optionalRecordIdSchema,
    description: optionalLongTextSchema,
  });
}

export type CaseFormInput = z.input<ReturnType<typeof createCaseSchema>>;
export type CaseValues = z.output<ReturnType<typeof createCaseSchema>>;

export const hearingSchema = z.object({
  date: selectionSchema,
  time: selectionSchema,
  court: createTextSchema(),
  notes: optionalLongTextSchema,
});

export type HearingValues = z.output<typeof hearingSchema>;

export const noteSchema = z.object({ note: longTextSchema });

export const transitionSchema = z.object({ note: optionalLongTextSchema });
