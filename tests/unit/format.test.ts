import { getToday, splitTimestamp, toTimestamp } from '@/lib/dates';
import { createFormatter, parseDecimalInput } from '@/lib/format';

const KUWAIT = { country: 'KW', currency: 'KWD', currencyDecimals: 3, utcOffsetMinutes: 180 };
const UAE = { country: 'AE', currency: 'AED', currencyDecimals: 2, utcOffsetMinutes: 240 };

describe('parseDecimalInput', () => {
  it.each(['١٢٥٠٫٧٥٠', '۱۲۵۰.۷۵۰', '1,250.750', '١٬٢٥٠٫٧٥٠', ' 1250.750 '])('reads %s', (text) => {
    expect(parseDecimalInput(text)).toBe('1250.750');
  });

  it.each(['', '.', '1,5', '12,50.5', '1.2.3', '1e3', 'ten'])('rejects "%s"', (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  });
});

describe('formatAmount', () => {
  it.each([
    [{ language: 'en', ...KUWAIT }, 'KWD\u00A05,400.500'],
    [{ language: 'ar', ...KUWAIT }, '٥٬٤٠٠٫٥٠٠\u00A0د.ك'],
    [{ language: 'ar', ...KUWAIT, forceWesternDigits: true }, '5,400.500\u00A0د.ك'],
    [{ language: 'ar', ...UAE }, '5,400.50\u00A0د.إ'],
  ])('follows the language and the company %#', (options, expectedText) => {
    expect(createFormatter(options).formatAmount('5400.5')).toBe(expectedText);
  });

  it('keeps digits that a float would lose', () => {
    const { formatAmount } = createFormatter({ language: 'en', ...KUWAIT });

    expect(formatAmount('900719925474099.335', { hideCurrency: true })).toBe(
      '900,719,925,474,099.335',
    );
  });

  it('keeps the sign before a negative number in Arabic', () => {
    const { formatAmount } = createFormatter({ language: 'ar', ...UAE });

    expect(formatAmount('-1250.75', { hideCurrency: true })).toBe('\u2066-1,250.75\u2069');
  });
});

describe('dates', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['en', '1 Mar 2027'],
    ['ar', '١ مارس ٢٠٢٧'],
  ])('shows a calendar date in %s, whatever the zone of the device', (language, expectedText) => {
    expect(createFormatter({ language, ...KUWAIT }).formatDate('2027-03-01')).toBe(expectedText);
  });

  it("shows a timestamp in the company's zone", () => {
    const { formatTimestamp } = createFormatter({ language: 'en', ...UAE });

    expect(formatTimestamp('2027-01-10T21:30:00Z')).toBe('11 Jan 2027, 1:30 am');
  });

  it("judges today in the company's zone", () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T21:30:00Z') });

    expect(getToday(180)).toBe('2027-01-11');
  });

  it('converts a company time to a timestamp and back', () => {
    expect(splitTimestamp(toTimestamp('2027-02-22', '01:00', 240), 240)).toEqual({
      date: '2027-02-22',
      time: '01:00',
    });
  });
});
