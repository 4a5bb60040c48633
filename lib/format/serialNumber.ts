/** Returns a record's number as the server prints it, such as `C-0042`. */
export function formatSerialNumber(prefix: string, number: number): string {
  return `${prefix}-${String(number).padStart(4, '0')}`;
}
