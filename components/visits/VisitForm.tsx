import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatLocation, REQUEST_TYPE_ICONS } from '@/components/requests/requestLabels';
import type { Target } from '@/components/requests/requestSchemas';
import { TargetField } from '@/components/requests/TargetField';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import {
  FormScreen,
  ListRow,
  RowGroup,
  SwitchField,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { type RequestDetail, useCreateVisitMutation } from '@/store/api';

import { useNonWorkingDayConfirm } from './useNonWorkingDayConfirm';
import { useVisitTimes } from './useVisitTimes';
import { isCompleteStart, visitSchema, type VisitValues } from './visitSchemas';
import { VisitStartField } from './VisitStartField';

interface VisitFormProps {
  initialTarget: Target | null;
  /** The request that the visit is for, which fixes its place. */
  request?: RequestDetail;
}

/** Returns the route's `date` if staff can book it. A customer's day must pass the calendar's rules. */
function useInitialDate(): string {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const { today } = useActiveCompany();
  const { isCustomer } = useMaintenanceAccess();
  return !isCustomer && z.iso.date().safeParse(date).success && date >= today ? date : '';
}

export function VisitForm({ initialTarget, request }: VisitFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const { isCustomer } = useMaintenanceAccess();
  const { toStart, formatLocalStart } = useVisitTimes();
  const sendBooking = useNonWorkingDayConfirm();
  const [createVisit] = useCreateVisitMutation();
  const form = useZodForm(visitSchema, {
    target: initialTarget,
    start: { date: useInitialDate(), time: '' },
    notes: '',
    shareWithTenant: true,
  });
  const { control } = form;
  const [selectedTarget, selectedStart] = useWatch({ control, name: ['target', 'start'] });
  const canShare = !isCustomer && selectedTarget?.targetType === 'unit' && !request?.partyId;

  async function submitVisit({ target, start, notes, shareWithTenant }: VisitValues) {
    const visitInput = {
      ...(target.targetType === 'unit' ? { unitId: target.id } : { buildingId: target.id }),
      requestId: request?.id,
      start: toStart(start),
      notes,
      shareWithTenant: canShare && shareWithTenant,
    };
    const { id } = await sendBooking((allowNonWorkingDay) =>
      createVisit({ visitInput: { ...visitInput, allowNonWorkingDay } }).unwrap(),
    );
    router.replace(`/visits/${id}`);
    showSuccess(t('visits.created'));
  }

  return (
    <FormScreen
      title={t('visits.new')}
      form={form}
      submitLabel={
        isCompleteStart(selectedStart)
          ? t('visits.submitAt', { start: formatLocalStart(selectedStart) })
          : t('visits.submit')
      }
      onSubmit={submitVisit}
    >
      {request ? (
        <RowGroup>
          <ListRow
            icon={REQUEST_TYPE_ICONS[request.type]}
            tone="warning"
            title={formatter.formatName(request.description)}
            subtitle={formatLocation(formatter, request)}
          />
        </RowGroup>
      ) : (
        <TargetField control={control} name="target" label={t('requests.fields.target')} />
      )}
      <VisitStartField control={control} name="start" label={t('visits.fields.time')} />
      <TextField
        control={control}
        name="notes"
        label={t(isCustomer ? 'visits.fields.customerNotes' : 'visits.fields.notes')}
        isOptional
        multiline
      />
      {canShare && (
        <SwitchField
          control={control}
          name="shareWithTenant"
          label={t('visits.fields.shareWithTenant')}
          hint={t('visits.fields.shareWithTenantHint')}
        />
      )}
    </FormScreen>
  );
}
