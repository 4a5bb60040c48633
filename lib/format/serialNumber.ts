/** Returns a record's number as the server prints it, such as `C-0042`. */
export function formatSerialNumber(prefix: string, number: number): string {
  return `${prefix}-${String(number).padStart(4, '0')}`;
}

const WORD_JOINER = '\u2060';

/**
 * Prevents a line break inside the record numbers in `text`, by inserting an invisible character.
 * Do not use it for selectable text, whose copy would contain that character.
 */
export function preventSerialNumberBreaks(text: string): string {
  return text.replace(/([A-Z]-)(?=\d)/g, `$1${WORD_JOINER}`);
}
