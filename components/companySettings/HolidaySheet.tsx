import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  FieldRow,
  FormSheet,
  TextField,
  useDeleteAction,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { addCalendarDays, countDaysBetween } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import {
  type HolidayResponse,
  useCreateHolidayMutation,
  useDeleteHolidayMutation,
  useUpdateHolidayMutation,
} from '@/store/api';

import { holidaySchema, type HolidayValues, toHolidayFormInput } from './holidaySchema';
import { getHolidayName } from './holidayText';

interface HolidaySheetProps {
  /** The holiday to edit. Without it, the sheet creates one. */
  holiday?: HolidayResponse;
  onSaved: (holiday: HolidayResponse) => void;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const [deleteHoliday] = useDeleteHolidayMutation();
  const form = useZodForm(holidaySchema, toHolidayFormInput(holiday));
  const deleteAction = useDeleteAction({
    label: t('companySettings.holidays.delete.action'),
    title: t('companySettings.holidays.delete.title', {
      name: holiday && getHolidayName(formatter, holiday),
    }),
    message: t('companySettings.holidays.delete.message'),
    successMessage: t('companySettings.holidays.delete.success'),
    request: async () => holiday && deleteHoliday({ id: holiday.id }).unwrap(),
    onSuccess: onClose,
  });

  /** Shifts `endDate` with `date`, so that the holiday keeps its length. */
  function moveEndDate(date: string, previousDate: string) {
    const endDate = form.getValues('endDate');
    if (!endDate || !previousDate) return;
    form.setValue('endDate', addCalendarDays(endDate, countDaysBetween(previousDate, date)));
  }

  async function saveHoliday(values: HolidayValues) {
    const request = holiday
      ? updateHoliday({ id: holiday.id, holidayUpdate: { ...values, version: holiday.version } })
      : createHoliday({ holidayInput: values });
    onSaved(await request.unwrap());
    onClose();
    showSuccess(t('companySettings.holidays.saved'));
  }

  return (
    <FormSheet
      title={t(holiday ? 'companySettings.holidays.edit' : 'companySettings.holidays.new')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveHoliday}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('companySettings.holidays.fields.name')}
      />
      <TextField
        control={form.control}
        name="nameAr"
        label={t('companySettings.holidays.fields.nameAr')}
        returnKeyType="default"
        isOptional
      />
      <FieldRow>
        <DateField
          control={form.control}
          name="date"
          label={t('companySettings.holidays.fields.date')}
          onSelect={moveEndDate}
        />
        <DateField
          control={form.control}
          name="endDate"
          label={t('companySettings.holidays.fields.endDate')}
          isOptional
        />
      </FieldRow>
      {holiday && <Button variant="text" {...deleteAction} />}
    </FormSheet>
  );
}
