import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui';

import { DateRangeSheet } from './DateRangeSheet';
import { PERIOD_PRESETS } from './periods';
import type { Period } from './usePeriod';

interface PeriodChipsProps {
  period: Period;
  hasAllDates?: boolean;
}

export function PeriodChips({ period, hasAllDates }: PeriodChipsProps) {
  const { selection, setSelection, range } = period;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const names = [...(hasAllDates ? (['all'] as const) : []), ...PERIOD_PRESETS];
  const presetOptions = names.map((value) => ({ value, label: t(`reports.periods.${value}`) }));
  const customValue = 'custom' as const;

  // A custom range comes first, where it stays in view.
  const options =
    typeof selection === 'string'
      ? [...presetOptions, { value: customValue, label: t('reports.periods.custom') }]
      : [
          {
            value: customValue,
            label: t('common.dateRange', { start: selection.dateFrom, end: selection.dateTo }),
          },
          ...presetOptions,
        ];

  return (
    <>
      <FilterChips
        key={typeof selection}
        options={options}
        value={typeof selection === 'string' ? selection : customValue}
        onChange={(value) => (value === customValue ? setIsSheetOpen(true) : setSelection(value))}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onApply={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
