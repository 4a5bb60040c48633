import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useCancelVisitMutation, type VisitDetail } from '@/store/api';

import { useVisitTimes } from './useVisitTimes';
import { cancellationSchema, type CancellationValues } from './visitSchemas';

interface CancelVisitSheetProps {
  visit: VisitDetail;
  onClose: () => void;
}

export function CancelVisitSheet({ visit, onClose }: CancelVisitSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { toLocalStart } = useVisitTimes();
  const [cancelVisit] = useCancelVisitMutation();
  const form = useZodForm(cancellationSchema, { reason: '' });

  async function submitCancellation(body: CancellationValues) {
    await cancelVisit({ id: visit.id, body }).unwrap();
    showSuccess(t('visits.cancel.success'));
    onClose();
  }

  return (
    <FormSheet
      title={t('visits.cancel.title', { date: toLocalStart(visit.start).date })}
      form={form}
      submitLabel={t('visits.cancel.action')}
      isDestructive
      onSubmit={submitCancellation}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('visits.cancel.message')} />
      <TextField
        control={form.control}
        name="reason"
        label={t('visits.cancel.reason')}
        returnKeyType="done"
        isOptional
      />
    </FormSheet>
  );
}
