/** Formats values without `Intl`, most of which Hermes lacks. */
import Big from 'big.js';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, splitTimestamp } from '@/lib/dates';
import type { Language } from '@/lib/i18n/language';

import { isolateLeftToRight, isolateOppositeScript } from './bidi';
import { toArabicIndicDigits } from './digits';

const WESTERN_DIGIT_COUNTRIES = ['AE'];
const REFERENCE_SUNDAY = '2023-12-31';
const ARABIC_CURRENCY_SYMBOLS: Record<string, string> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  KWD: 'د.ك',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
};

export interface FormatterOptions {
  language: Language;
  forceWesternDigits?: boolean;
  country?: string;
  currency?: string;
  currencyDecimals?: number;
  utcOffsetMinutes?: number;
}

export interface AmountOptions {
  hideCurrency?: boolean;
}

/** A formatted amount in reading order. `fraction` includes the decimal mark. */
export interface AmountParts {
  leading: string;
  fraction: string;
  trailing: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter({
  language,
  forceWesternDigits = false,
  country = '',
  currency = '',
  currencyDecimals = 2,
  utcOffsetMinutes = -new Date().getTimezoneOffset(),
}: FormatterOptions) {
  const isArabic = language === 'ar';
  const hasArabicDigits =
    isArabic && !forceWesternDigits && !WESTERN_DIGIT_COUNTRIES.includes(country);
  const decimalMark = hasArabicDigits ? '٫' : '.';
  const groupMark = hasArabicDigits ? '٬' : ',';
  const currencySymbol = (isArabic && ARABIC_CURRENCY_SYMBOLS[currency]) || currency;
  const comma = isArabic ? '،' : ',';
  const detailSeparator = isArabic ? '، ' : ' · ';
  const monthPattern = isArabic ? 'MMMM' : 'MMM';

  function formatDigits(text: string): string {
    return hasArabicDigits ? toArabicIndicDigits(text) : text;
  }

  /** Keeps a code, phone number or email address as typed, and left-to-right. */
  function formatIdentifier(identifier: string): string {
    return isArabic ? isolateLeftToRight(identifier) : identifier;
  }

  /** Keeps user text in either script from reordering the sentence around it. */
  function formatName(name: string): string {
    return isolateOppositeScript(name, isArabic);
  }

  function formatDecimal(decimal: string): string {
    const [integer = '', fraction] = decimal.split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupMark);
    const text = formatDigits(fraction ? groupedInteger + decimalMark + fraction : groupedInteger);
    return decimal.startsWith('-') ? formatIdentifier(text) : text;
  }

  function formatNumber(value: number | string): string {
    return formatDecimal(Big(value).toFixed());
  }

  function splitAmount(amount: string, { hideCurrency }: AmountOptions = {}): AmountParts {
    const text = formatDecimal(Big(amount).toFixed(currencyDecimals));
    const fractionIndex = currencyDecimals > 0 ? text.indexOf(decimalMark) : text.length;
    return {
      leading:
        (hideCurrency || isArabic ? '' : `${currencySymbol}\u00A0`) + text.slice(0, fractionIndex),
      fraction: text.slice(fractionIndex),
      trailing: hideCurrency || !isArabic ? '' : `\u00A0${currencySymbol}`,
    };
  }

  function formatAmount(amount: string, options?: AmountOptions): string {
    const { leading, fraction, trailing } = splitAmount(amount, options);
    return leading + fraction + trailing;
  }

  function formatPattern(localIsoText: string, pattern: string): string {
    return formatDigits(format(parseISO(localIsoText), pattern, { locale: isArabic ? ar : enUS }));
  }

  function formatDate(date: string): string {
    return formatPattern(date, `d ${monthPattern} yyyy`);
  }

  function formatTime(time: string): string {
    return formatPattern(`${REFERENCE_SUNDAY}T${time}`, 'h:mm aaa');
  }

  /** Formats an instant in the company's time zone. */
  function formatTimestamp(timestamp: string | number): string {
    const { date, time } = splitTimestamp(timestamp, utcOffsetMinutes);
    return `${formatDate(date)}${comma} ${formatTime(time)}`;
  }

  function joinWith(separator: string, parts: (string | null | undefined | false)[]): string {
    return parts.flatMap((part) => (part ? [formatName(part)] : [])).join(separator);
  }

  return {
    language,
    currencySymbol,
    detailSeparator,
    formatDigits,
    formatIdentifier,
    formatName,
    formatNumber,
    splitAmount,
    formatAmount,
    formatDate,
    formatTime,
    formatTimestamp,
    /** Formats a value on the 0 to 100 scale. */
    formatPercent: (value: number | string) => formatNumber(value) + (hasArabicDigits ? '٪' : '%'),
    formatDayMonth: (date: string) => formatPattern(date, `d ${monthPattern}`),
    formatLongDate: (date: string) => formatPattern(date, `EEEE${comma} d MMMM`),
    formatMonth: (date: string) => formatPattern(date, monthPattern),
    formatLongMonth: (date: string) => formatPattern(date, 'MMMM'),
    formatMonthYear: (date: string) => formatPattern(date, 'MMMM yyyy'),
    formatWeekday: (isoWeekday: number, width: 'long' | 'short' = 'long') =>
      formatPattern(
        addCalendarDays(REFERENCE_SUNDAY, isoWeekday),
        width === 'long' ? 'EEEE' : 'EEE',
      ),
    /** Joins the non-empty details of a row. In Arabic a middle dot would read as a zero. */
    joinDetails: (...parts: (string | null | undefined | false)[]) =>
      joinWith(detailSeparator, parts),
    joinList: (items: string[]) => joinWith(`${comma} `, items),
    /** Returns the name of a bilingual record in the current language. */
    getLocalizedName: ({ nameAr, nameEn }: { nameAr?: string | null; nameEn: string }) =>
      (isArabic && nameAr) || nameEn,
  };
}
