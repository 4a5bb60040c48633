import { z } from 'zod';

import { createIdentifierSchema, createOptionalSchema, createTextSchema } from '@/lib/validation';
import type { AccountResponse } from '@/store/api';

import { ACCOUNT_TYPES } from './accountTypes';

export const accountSchema = z.object({
  type: z.enum(ACCOUNT_TYPES),
  code: createIdentifierSchema(),
  name: createTextSchema(),
  nameAr: createOptionalSchema(createTextSchema()),
});

export type AccountValues = z.output<typeof accountSchema>;

export function toAccountFormInput(
  account?: Partial<AccountResponse>,
): z.input<typeof accountSchema> {
  return {
    type: account?.type ?? 'asset',
    code: account?.code ?? '',
    name: account?.name ?? '',
    nameAr: account?.nameAr ?? '',
  };
}
