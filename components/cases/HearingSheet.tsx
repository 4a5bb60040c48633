import { useTranslation } from 'react-i18next';

import {
  DateField,
  FieldRow,
  FormSheet,
  TextField,
  TimeField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { splitTimestamp, toTimestamp } from '@/lib/dates';
import {
  type HearingResponse,
  useCreateHearingMutation,
  useUpdateHearingMutation,
} from '@/store/api';

import { hearingSchema, type HearingValues } from './caseSchemas';

const DEFAULT_TIME = '09:00';

interface HearingSheetProps {
  caseId: string;
  /** The hearing to edit. Without it, the sheet creates one. */
  hearing?: HearingResponse;
  initialCourt?: string | null;
  onClose: () => void;
}

export function HearingSheet({ caseId, hearing, initialCourt, onClose }: HearingSheetProps) {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useActiveCompany().company;
  const { showSuccess } = useSnackbar();
  const [createHearing] = useCreateHearingMutation();
  const [updateHearing] = useUpdateHearingMutation();
  const version = useInitialValue(hearing?.version);
  const form = useZodForm(hearingSchema, {
    ...(hearing
      ? splitTimestamp(hearing.dateTime, utcOffsetMinutes)
      : { date: '', time: DEFAULT_TIME }),
    court: hearing?.court ?? initialCourt ?? '',
    notes: hearing?.notes ?? '',
  });

  async function saveHearing({ date, time, ...texts }: HearingValues) {
    const values = { ...texts, dateTime: toTimestamp(date, time, utcOffsetMinutes) };
    if (hearing) {
      await updateHearing({ id: hearing.id, hearingUpdate: { ...values, version } }).unwrap();
    } else {
      await createHearing({ hearingInput: { ...values, caseId } }).unwrap();
    }
    showSuccess(t('cases.hearings.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(hearing ? 'cases.hearings.edit' : 'cases.hearings.new')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveHearing}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={form.control} name="date" label={t('cases.hearings.fields.date')} />
        <TimeField control={form.control} name="time" label={t('cases.hearings.fields.time')} />
      </FieldRow>
      <TextField control={form.control} name="court" label={t('cases.hearings.fields.court')} />
      <TextField
        control={form.control}
        name="notes"
        label={t('cases.hearings.fields.notes')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
