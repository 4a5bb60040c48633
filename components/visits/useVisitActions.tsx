import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Assignee, AssigneeSheet } from '@/components/assignees/AssigneeSheet';
import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { formatLocation } from '@/components/requests/requestLabels';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { type Action, type OptionalAction, useAction } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useCompleteVisitMutation, useConfirmVisitMutation, type VisitDetail } from '@/store/api';

import { CancelVisitSheet } from './CancelVisitSheet';
import { useConflicts } from './useConflicts';
import { isBooked } from './visitLabels';
import { VisitNotesSheet } from './VisitNotesSheet';

/** Returns the actions that the visit's status and the user's flags allow, and their open sheet. */
export function useVisitActions(visit: VisitDetail) {
  const { id, status, technicianId } = visit;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canSupervise, canEditVisit } = useMaintenanceAccess();
  const { runAction, isRunning } = useAction();
  const historyAction = useHistoryAction('visit', id);
  const [confirmVisit] = useConfirmVisitMutation();
  const [completeVisit] = useCompleteVisitMutation();
  const [sheetName, setSheetName] = useState<'technician' | 'cancellation' | 'notes'>();
  const canChange = canSupervise && isBooked(status);
  const isRequested = status === 'requested';
  const describeConflict = useConflicts(id, canChange ? visit.start : undefined);
  const closeSheet = () => setSheetName(undefined);

  async function confirmWithTechnician(technician: Assignee | null) {
    const body = { technicianId: technician?.id ?? null };
    if (!isRequested && body.technicianId === technicianId) return;
    const conflict = technician && describeConflict(technician.id, technician.displayName);
    await runAction({
      confirmation: conflict
        ? {
            title: t('visits.conflict.title', { name: technician.displayName }),
            message: conflict.message,
            confirmLabel: t('visits.conflict.confirm'),
          }
        : undefined,
      request: () => confirmVisit({ id, body }).unwrap(),
      successMessage: t('visits.confirm.success'),
    });
  }

  const confirmAction: Action = {
    label: t('visits.confirm.action'),
    isLoading: isRunning,
    onPress: () => setSheetName('technician'),
  };
  const completeAction: Action = {
    label: t('visits.complete.action'),
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('visits.complete.title'),
          message: t('visits.complete.message', { location: formatLocation(formatter, visit) }),
          confirmLabel: t('visits.complete.action'),
        },
        request: () => completeVisit({ id }).unwrap(),
        successMessage: t('visits.complete.success'),
      }),
  };
  const footerActions: OptionalAction[] = [
    canChange && (isRequested ? confirmAction : completeAction),
    canChange && {
      label: t('visits.reschedule.action'),
      onPress: () => router.push(`/visits/${id}/reschedule`),
    },
  ];
  const menuActions: OptionalAction[] = [
    canChange &&
      !isRequested && {
        label: t('visits.confirm.changeTechnician'),
        icon: 'construct-outline',
        onPress: () => setSheetName('technician'),
      },
    canEditVisit && {
      label: t('visits.notes.edit'),
      icon: 'create-outline',
      onPress: () => setSheetName('notes'),
    },
    historyAction,
    canChange && {
      label: t('visits.cancel.action'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => setSheetName('cancellation'),
    },
  ];
  const sheets = {
    technician: (
      <AssigneeSheet
        title={t(isRequested ? 'visits.confirm.title' : 'visits.confirm.changeTechnician')}
        noneLabel={isRequested ? t('visits.confirm.withoutTechnician') : undefined}
        selectedId={technicianId}
        screen="visits"
        hasTechniciansOnly
        getWarning={(technician) => describeConflict(technician.id, technician.displayName)?.label}
        onSelect={confirmWithTechnician}
        onClose={closeSheet}
      />
    ),
    cancellation: <CancelVisitSheet visit={visit} onClose={closeSheet} />,
    notes: <VisitNotesSheet visit={visit} onClose={closeSheet} />,
  };

  return { footerActions, menuActions, sheet: sheetName && sheets[sheetName] };
}
