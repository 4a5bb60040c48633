import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n/language';
import { createTextSchema, toMessageKey } from '@/lib/validation';
import type { CountryResponse } from '@/store/api';

const REQUIRED = toMessageKey('errors.fieldErrorCodes.required');

const weekendDaysSchema = z
  .array(z.number())
  .max(6, toMessageKey('companies.validation.noWorkingDay'));

export const companySchema = z.object({
  nameAr: createTextSchema(),
  nameEn: createTextSchema(),
  country: z.string().pipe(z.custom<CountryResponse['code']>(Boolean, REQUIRED)),
  currency: z.string().pipe(z.custom<CountryResponse['currency']>(Boolean, REQUIRED)),
  timeZone: z.string().pipe(z.custom<CountryResponse['timeZone']>(Boolean, REQUIRED)),
  weekendDays: weekendDaysSchema,
  defaultLocale: z.enum(LANGUAGES),
});

export type CompanyFormInput = z.input<typeof companySchema>;
export type CompanyValues = z.output<typeof companySchema>;
