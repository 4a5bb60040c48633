import { z } from 'zod';

import { targetSchema } from '@/components/requests/requestSchemas';
import { optionalLongTextSchema, toMessageKey } from '@/lib/validation';

import type { LocalStart } from './useVisitTimes';

export const EMPTY_START: LocalStart = { date: '', time: '' };

export function isCompleteStart({ date, time }: LocalStart): boolean {
  return date !== '' && time !== '';
}

const startSchema = z
  .object({ date: z.string(), time: z.string() })
  .refine(isCompleteStart, toMessageKey('visits.fields.startRequired'));

export const visitSchema = z.object({
  target: targetSchema,
  start: startSchema,
  notes: optionalLongTextSchema,
  shareWithTenant: z.boolean(),
});
export const rescheduleSchema = z.object({ start: startSchema });
export const cancellationSchema = z.object({ reason: optionalLongTextSchema });
export const notesSchema = z.object({ notes: optionalLongTextSchema });

export type VisitValues = z.output<typeof visitSchema>;
export type RescheduleValues = z.output<typeof rescheduleSchema>;
export type CancellationValues = z.output<typeof cancellationSchema>;
export type NotesValues = z.output<typeof notesSchema>;
