import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { FieldFrame, type FieldProps, useField } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';

import { MonthCalendar } from './MonthCalendar';
import { TimeChips } from './TimeChips';
import { type LocalStart, useVisitTimes } from './useVisitTimes';

/** A calendar above the time chips. It holds a `LocalStart`, whose parts are '' until chosen. */
export function VisitStartField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  const { value, onChange, frameProps } = useField<LocalStart, Input, Output>(props);
  const { today } = useActiveCompany();
  const { isCustomer } = useMaintenanceAccess();
  const { toLocalStart } = useVisitTimes();
  const [month, setMonth] = useState((value.date || today).slice(0, 7));
  const [openedAt] = useState(() => toLocalStart(new Date().toISOString()));

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={value.date}
        onSelectDate={(date) => onChange({ ...value, date })}
        minimumDate={today}
        allowsWorkingDaysOnly={isCustomer}
      />
      <FieldFrame {...frameProps}>
        <TimeChips
          time={value.time}
          onChange={(time) => onChange({ ...value, time })}
          currentTime={value.date === openedAt.date ? openedAt.time : ''}
          allowsAnyTime={!isCustomer}
        />
      </FieldFrame>
    </>
  );
}
