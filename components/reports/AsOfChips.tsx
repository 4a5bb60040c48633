import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import { useFormatter } from '@/lib/format';

import { useFiscalCalendar } from './useFiscalCalendar';

const OTHER_DATE = 'other';

interface AsOfChipsProps {
  date: string;
  onChange: (date: string) => void;
}

/** Chooses the date of a report that shows balances on one day. */
export function AsOfChips({ date, onChange }: AsOfChipsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DateTimePicker } = useDeviceServices();
  const { today, getRange } = useFiscalCalendar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // In the first month of a year, the last month and the last year end on the same day.
  const labelsByDate = new Map<string, string>([
    [today, t('reports.periods.today')],
    [getRange('lastMonth').dateTo, t('reports.periods.endOfLastMonth')],
    [getRange('lastYear').dateTo, t('reports.periods.endOfLastYear')],
  ]);
  const isPreset = labelsByDate.has(date);

  return (
    <>
      <FilterChips
        options={[
          ...[...labelsByDate].map(([value, label]) => ({ value, label })),
          {
            value: OTHER_DATE,
            label: isPreset ? t('reports.periods.otherDate') : formatDate(date),
          },
        ]}
        value={isPreset ? date : OTHER_DATE}
        onChange={(value) => (value === OTHER_DATE ? setIsPickerOpen(true) : onChange(value))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          initialValue={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}
