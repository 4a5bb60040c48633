import { z } from 'zod';

import {
  createOptionalSchema,
  createTextSchema,
  selectionSchema,
  toMessageKey,
} from '@/lib/validation';
import type { HolidayResponse } from '@/store/api';

export const holidaySchema = z
  .object({
    name: createTextSchema(),
    nameAr: createOptionalSchema(createTextSchema()),
    date: selectionSchema,
    endDate: createOptionalSchema(selectionSchema),
  })
  .refine(({ date, endDate }) => !endDate || endDate >= date, {
    path: ['endDate'],
    message: toMessageKey('errors.fieldErrorCodes.not_after_start'),
  });

export type HolidayValues = z.output<typeof holidaySchema>;

export function toHolidayFormInput(holiday?: HolidayResponse): z.input<typeof holidaySchema> {
  return {
    name: holiday?.name ?? '',
    nameAr: holiday?.nameAr ?? '',
    date: holiday?.date ?? '',
    endDate: holiday && holiday.endDate !== holiday.date ? holiday.endDate : '',
  };
}
