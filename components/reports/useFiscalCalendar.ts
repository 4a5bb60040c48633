import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useGetLedgerSettingsQuery } from '@/store/api';

import { getPresetRange, type PeriodPreset } from './periods';

/** Resolves presets by the company's fiscal year, or by the calendar for a non-accountant. */
export function useFiscalCalendar() {
  const { today } = useActiveCompany();
  const { canView } = usePermission('accounting');
  const { data: settings } = useGetLedgerSettingsQuery(undefined, { skip: !canView });

  return {
    today,
    getRange: (preset: PeriodPreset) =>
      getPresetRange(preset, today, settings?.fiscalYearStartMonth ?? 1),
  };
}
