import { router, useLocalSearchParams } from 'expo-router';

import { PERIOD_PRESETS } from '@/components/reports/periods';
import { useFiscalCalendar } from '@/components/reports/useFiscalCalendar';
import type { Period, PeriodSelection } from '@/components/reports/usePeriod';

type RouteParams = Partial<Record<'period' | 'dateFrom' | 'dateTo' | 'state', string>>;

function setSelection(selection: PeriodSelection): void {
  router.setParams(
    typeof selection === 'string'
      ? { period: selection, dateFrom: undefined, dateTo: undefined }
      : { period: undefined, ...selection },
  );
}

/** Keeps the list's filter in the route parameters, so that a link changes a mounted tab too. */
export function useReceiptFilter() {
  const params = useLocalSearchParams<RouteParams>();
  const { getRange } = useFiscalCalendar();
  const { dateFrom, dateTo } = params;
  const customRange = dateFrom && dateTo ? { dateFrom, dateTo } : undefined;
  const preset = PERIOD_PRESETS.find((name) => name === params.period);
  const period: Period = {
    selection: customRange ?? preset ?? 'all',
    range: customRange ?? (preset ? getRange(preset) : {}),
    setSelection,
  };

  return {
    period,
    state: params.state === 'collected' ? ('collected' as const) : undefined,
    clearState: () => router.setParams({ state: undefined }),
  };
}
