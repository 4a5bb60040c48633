export function formatReceiptNumber(receiptNumber: number): string {
  return `RV-${String(receiptNumber).padStart(4, '0')}`;
}
