import type { Formatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';
import type { BankAccountResponse } from '@/store/api';

type AccountLink = Partial<
  Pick<BankAccountResponse, 'accountId' | 'accountCode' | 'accountName' | 'accountNameAr'>
>;

/** Returns the ledger account that a cheque or a bank account names, or null. */
export function toLinkedAccountOption(
  { formatIdentifier, getLocalizedName, joinDetails }: Formatter,
  { accountId, accountCode, accountName, accountNameAr }: AccountLink,
): RecordOption | null {
  if (!accountId || !accountCode || !accountName) return null;
  const name = getLocalizedName({ nameEn: accountName, nameAr: accountNameAr });
  return { id: accountId, label: joinDetails(formatIdentifier(accountCode), name) };
}
