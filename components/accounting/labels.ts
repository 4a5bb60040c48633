import type { Formatter } from '@/lib/format';
import { formatSerialNumber } from '@/lib/format/serialNumber';
import type { RecordOption } from '@/lib/validation';
import type { AccountResponse } from '@/store/api';

export function getAccountName(formatter: Formatter, { name, nameAr }: AccountResponse): string {
  return formatter.getLocalizedName({ nameEn: name, nameAr });
}

export function formatAccountLabel(formatter: Formatter, code: string, name: string): string {
  return formatter.joinDetails(code && formatter.formatIdentifier(code), name);
}

export function formatEntryNumber(number: number): string {
  return formatSerialNumber('JE', number);
}

export function toAccountOption(formatter: Formatter, account: AccountResponse): RecordOption {
  const name = getAccountName(formatter, account);
  return { id: account.id, label: formatAccountLabel(formatter, account.code, name) };
}
