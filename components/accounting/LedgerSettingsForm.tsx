import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useImportAction } from '@/components/imports/useImportAction';
import {
  Button,
  DateField,
  FilterChips,
  FormScreen,
  goBack,
  Notice,
  SelectField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { addCalendarDays, addCalendarMonths, getMonthStart } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { createOptionalSchema } from '@/lib/validation';
import { type LedgerSettingsResponse, useUpdateLedgerSettingsMutation } from '@/store/api';

const settingsSchema = z.object({
  lockDate: createOptionalSchema(z.string()),
  fiscalYearStartMonth: z.number(),
});

export function LedgerSettingsForm({ settings }: { settings: LedgerSettingsResponse }) {
  const { t } = useTranslation();
  const { formatLongMonth } = useFormatter();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [updateSettings] = useUpdateLedgerSettingsMutation();
  const importAction = useImportAction('balances');
  const version = useInitialValue(settings.version);
  const form = useZodForm(settingsSchema, {
    lockDate: settings.lockDate ?? '',
    fiscalYearStartMonth: settings.fiscalYearStartMonth,
  });

  const lockDate = useWatch({ control: form.control, name: 'lockDate' });
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatLongMonth(addCalendarMonths(`${today.slice(0, 4)}-01-01`, index)),
  }));

  async function saveSettings(values: z.output<typeof settingsSchema>) {
    await updateSettings({ ledgerSettingsUpdate: { ...values, version } }).unwrap();
    goBack();
    showSuccess(t('accounting.settings.saved'));
  }

  return (
    <FormScreen title={t('accounting.settings.title')} form={form} onSubmit={saveSettings}>
      {!!settings.ledgerStartDate && (
        <Notice message={t('accounting.settings.startedOn', { date: settings.ledgerStartDate })} />
      )}
      <DateField
        control={form.control}
        name="lockDate"
        label={t('accounting.settings.lockDate')}
        hint={t('accounting.settings.lockHint')}
        maximumDate={today}
        isOptional
      />
      <FilterChips
        options={[{ value: lastMonthEnd, label: t('reports.periods.endOfLastMonth') }]}
        value={lockDate}
        onChange={(date) => form.setValue('lockDate', date, { shouldDirty: true })}
      />
      <SelectField
        control={form.control}
        name="fiscalYearStartMonth"
        label={t('accounting.settings.fiscalYearStartMonth')}
        hint={t('accounting.settings.fiscalYearHint')}
        options={monthOptions}
      />
      {!!settings.ledgerStartDate && importAction && (
        <Button
          {...importAction}
          variant="text"
          icon="download-outline"
          label={t('accounting.importBalances')}
        />
      )}
    </FormScreen>
  );
}
