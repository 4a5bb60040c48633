import { addCalendarMonths, getEndDate, getMonthStart } from '@/lib/dates';

export const PERIOD_PRESETS = [
  'thisYear',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastYear',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

/** The length of a preset in months, and how many such periods back it lies. */
const PRESET_SPANS: Record<PeriodPreset, { monthCount: number; periodsBack: number }> = {
  thisMonth: { monthCount: 1, periodsBack: 0 },
  lastMonth: { monthCount: 1, periodsBack: 1 },
  thisQuarter: { monthCount: 3, periodsBack: 0 },
  thisYear: { monthCount: 12, periodsBack: 0 },
  lastYear: { monthCount: 12, periodsBack: 1 },
};

/** Years and quarters count from `fiscalYearStartMonth`, which is 1 to 12. */
export function getPresetRange(
  preset: PeriodPreset,
  today: string,
  fiscalYearStartMonth: number,
): DateRange {
  const { monthCount, periodsBack } = PRESET_SPANS[preset];
  const fiscalMonthIndex = (Number(today.slice(5, 7)) - fiscalYearStartMonth + 12) % 12;
  const monthsBack = (fiscalMonthIndex % monthCount) + periodsBack * monthCount;
  const dateFrom = addCalendarMonths(getMonthStart(today), -monthsBack);
  return { dateFrom, dateTo: getEndDate(dateFrom, monthCount) };
}
