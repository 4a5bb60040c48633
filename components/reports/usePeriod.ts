import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { DateRange, PeriodPreset } from './periods';
import { useFiscalCalendar } from './useFiscalCalendar';

/** A preset, all dates, or a custom range. */
export type PeriodSelection = PeriodPreset | 'all' | DateRange;

export interface Period {
  selection: PeriodSelection;
  setSelection: (selection: PeriodSelection) => void;
  /** The query parameters. Both are undefined for all dates. */
  range: Partial<DateRange>;
}

/** Holds the period of a screen. The route's `dateFrom` and `dateTo` override the default. */
export function usePeriod(defaultSelection: PeriodSelection = 'thisYear'): Period {
  const { dateFrom, dateTo } = useLocalSearchParams<{ dateFrom?: string; dateTo?: string }>();
  const { getRange } = useFiscalCalendar();
  const [selection, setSelection] = useState<PeriodSelection>(
    dateFrom && dateTo ? { dateFrom, dateTo } : defaultSelection,
  );

  if (selection === 'all') return { selection, setSelection, range: {} };
  const range = typeof selection === 'string' ? getRange(selection) : selection;
  return { selection, setSelection, range };
}
