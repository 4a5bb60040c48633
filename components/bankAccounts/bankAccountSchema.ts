import { z } from 'zod';

import type { Formatter } from '@/lib/format';
import {
  createIdentifierSchema,
  createOptionalSchema,
  createTextSchema,
  optionalRecordIdSchema,
} from '@/lib/validation';
import type { BankAccountResponse } from '@/store/api';

import { toLinkedAccountOption } from './linkedAccount';

export const bankAccountSchema = z.object({
  name: createTextSchema(),
  bank: createTextSchema(),
  iban: createOptionalSchema(createIdentifierSchema(60)),
  accountId: optionalRecordIdSchema,
});

type BankAccountFormInput = z.input<typeof bankAccountSchema>;
export type BankAccountValues = z.output<typeof bankAccountSchema>;

/** Returns the printed form of an IBAN, in groups of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

export function toBankAccountFormInput(
  formatter: Formatter,
  bankAccount: Partial<BankAccountResponse> = {},
): BankAccountFormInput {
  return {
    name: bankAccount.name ?? '',
    bank: bankAccount.bank ?? '',
    iban: formatIban(bankAccount.iban ?? ''),
    accountId: toLinkedAccountOption(formatter, bankAccount),
  };
}
