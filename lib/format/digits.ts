import { removeDirectionMarks } from './bidi';

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const DECIMAL_INPUT = /^(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Replaces Arabic-Indic and Persian digits with Western digits. */
export function toWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

export function toArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

/**
 * Converts typed text to a decimal string, or returns null if it is not a number.
 * A comma only groups thousands, so "1,5" is rejected instead of being read as 15.
 */
export function parseDecimalInput(text: string): string | null {
  const normalizedText = toWesternDigits(removeDirectionMarks(text))
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .trim();
  const [, sign = '', integer = '', fraction = ''] = DECIMAL_INPUT.exec(normalizedText) ?? [];
  if (integer === '' && fraction === '') return null;

  const integerDigits = integer.replace(/,/g, '').replace(/^0+/, '') || '0';
  return fraction === '' ? sign + integerDigits : `${sign}${integerDigits}.${fraction}`;
}
