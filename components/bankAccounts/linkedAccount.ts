import { formatAccountLabel } from '@/components/accounting/labels';
import type { Formatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';
import type { BankAccountResponse } from '@/store/api';

type AccountLink = Partial<
  Pick<BankAccountResponse, 'accountId' | 'accountCode' | 'accountName' | 'accountNameAr'>
>;

/** Returns the ledger account that a cheque or a bank account names, or null. */
export function toLinkedAccountOption(
  formatter: Formatter,
  { accountId, accountCode, accountName, accountNameAr }: AccountLink,
): RecordOption | null {
  if (!accountId || !accountCode || !accountName) return null;
  const name = formatter.getLocalizedName({ nameEn: accountName, nameAr: accountNameAr });
  return { id: accountId, label: formatAccountLabel(formatter, accountCode, name) };
}
