import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { JobProgress } from '@/components/reports/JobProgress';
import { FormSheet, SelectField, Text, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useJobProgress } from '@/hooks/useJobProgress';
import { addCalendarMonths, getMonthStart } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { selectionSchema } from '@/lib/validation';
import { api, useInitializeLedgerMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

const START_MONTH_COUNT = 60;

const initializationSchema = z.object({ ledgerStartDate: selectionSchema });

export function InitializeLedgerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const dispatch = useAppDispatch();
  const [initializeLedger] = useInitializeLedgerMutation();
  const { waitForJob, progressPercent } = useJobProgress();
  const thisMonth = getMonthStart(today);
  const form = useZodForm(initializationSchema, { ledgerStartDate: thisMonth });

  const months = Array.from({ length: START_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(thisMonth, -index),
  );

  async function setUpLedger(ledgerInitializationInput: z.output<typeof initializationSchema>) {
    const result = await initializeLedger({ ledgerInitializationInput }).unwrap();
    if ('jobId' in result) {
      if (!(await waitForJob(result.jobId))) return;
      dispatch(api.util.invalidateTags(['Ledger']));
    }
    onClose();
    showSuccess(t('accounting.setup.success'));
  }

  return (
    <FormSheet
      title={t('accounting.setup.action')}
      form={form}
      submitLabel={t('accounting.setup.action')}
      onSubmit={setUpLedger}
      onClose={onClose}
    >
      <Text color="muted">{t('accounting.setup.explanation')}</Text>
      <SelectField
        control={form.control}
        name="ledgerStartDate"
        label={t('accounting.setup.startMonth')}
        hint={t('accounting.setup.startHint')}
        isDisabled={progressPercent !== null}
        options={months.map((value) => ({ value, label: formatMonthYear(value) }))}
      />
      {progressPercent !== null && (
        <JobProgress label={t('accounting.setup.progress')} progressPercent={progressPercent} />
      )}
    </FormSheet>
  );
}
