import { formatSerialNumber } from '@/lib/format/serialNumber';

export function formatReceiptNumber(receiptNumber: number): string {
  return formatSerialNumber('RV', receiptNumber);
}
