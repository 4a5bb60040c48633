import { getPresetRange } from '@/components/reports/periods';

it.each([
  ['thisMonth', 1, '2028-02-01', '2028-02-29'],
  ['lastMonth', 1, '2028-01-01', '2028-01-31'],
  ['thisQuarter', 1, '2028-01-01', '2028-03-31'],
  ['thisQuarter', 12, '2027-12-01', '2028-02-29'],
  ['thisYear', 1, '2028-01-01', '2028-12-31'],
  ['thisYear', 4, '2027-04-01', '2028-03-31'],
  ['lastYear', 4, '2026-04-01', '2027-03-31'],
] as const)(
  'resolves %s in a fiscal year from month %i',
  (preset, startMonth, dateFrom, dateTo) => {
    expect(getPresetRange(preset, '2028-02-15', startMonth)).toEqual({ dateFrom, dateTo });
  },
);
