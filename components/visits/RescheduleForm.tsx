import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatLocation } from '@/components/requests/requestLabels';
import {
  FormScreen,
  goBack,
  ListRow,
  Notice,
  RowGroup,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useRescheduleVisitMutation, type VisitDetail } from '@/store/api';

import { useConflicts } from './useConflicts';
import { useNonWorkingDayConfirm } from './useNonWorkingDayConfirm';
import { useVisitTimes } from './useVisitTimes';
import {
  EMPTY_START,
  isCompleteStart,
  rescheduleSchema,
  type RescheduleValues,
} from './visitSchemas';
import { VisitStartField } from './VisitStartField';

export function RescheduleForm({ visit }: { visit: VisitDetail }) {
  const { id, technicianId, technicianName } = visit;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const { toStart, formatLocalStart } = useVisitTimes();
  const sendBooking = useNonWorkingDayConfirm();
  const [rescheduleVisit] = useRescheduleVisitMutation();
  const form = useZodForm(rescheduleSchema, { start: EMPTY_START });
  const selectedStart = useWatch({ control: form.control, name: 'start' });
  const hasStart = isCompleteStart(selectedStart);
  const describeConflict = useConflicts(id, hasStart ? toStart(selectedStart) : undefined);
  const conflict = describeConflict(technicianId, technicianName);

  async function submitStart({ start }: RescheduleValues) {
    await sendBooking((allowNonWorkingDay) =>
      rescheduleVisit({
        id,
        visitRescheduleInput: { start: toStart(start), allowNonWorkingDay },
      }).unwrap(),
    );
    goBack();
    showSuccess(t('visits.reschedule.success'));
  }

  return (
    <FormScreen
      title={t('visits.reschedule.title')}
      form={form}
      submitLabel={
        hasStart
          ? t('visits.reschedule.submitAt', { start: formatLocalStart(selectedStart) })
          : t('visits.reschedule.action')
      }
      summary={conflict && <Notice tone="warning" message={conflict.message} />}
      onSubmit={submitStart}
    >
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatLocation(formatter, visit)}
          subtitle={formatter.joinDetails(formatter.formatTimestamp(visit.start), technicianName)}
        />
      </RowGroup>
      <VisitStartField control={form.control} name="start" label={t('visits.fields.time')} />
    </FormScreen>
  );
}
