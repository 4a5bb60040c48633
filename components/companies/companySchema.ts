import { z } from 'zod';

import { createTextSchema, toMessageKey } from '@/lib/validation';
import type { CountryResponse } from '@/store/api';

const REQUIRED = toMessageKey('errors.fieldErrorCodes.required');

export const weekendDaysSchema = z
  .array(z.number())
  .max(6, toMessageKey('companies.validation.noWorkingDay'));

export const companySchema = z.object({
  nameAr: createTextSchema(),
  nameEn: createTextSchema(),
  country: z.string().pipe(z.custom<CountryResponse['code']>(Boolean, REQUIRED)),
  currency: z.string().pipe(z.custom<CountryResponse['currency']>(Boolean, REQUIRED)),
  timeZone: z.string().pipe(z.custom<CountryResponse['timeZone']>(Boolean, REQUIRED)),
  weekendDays: weekendDaysSchema,
  defaultLocale: z.enum(['ar', 'en']),
});

export type CompanyFormInput = z.input<typeof companySchema>;
export type CompanyValues = z.output<typeof companySchema>;
