import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BatchClearingSheet } from '@/components/cheques/BatchClearingSheet';
import { ChequeSelectionScreen } from '@/components/cheques/ChequeSelectionScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

type RouteParams = { direction?: string; depositBatchId?: string };

/** Offers the deposited cheques of one `direction`, or those of one `depositBatchId`. */
export default function ClearChequesScreen() {
  const { t } = useTranslation();
  const { direction, depositBatchId } = useLocalSearchParams<RouteParams>();
  const title = t('cheques.batchClearing.title');

  return (
    <RequirePermission screen="cheques" action="canEdit" title={title}>
      <ChequeSelectionScreen
        title={title}
        args={{
          status: 'deposited',
          direction: direction === 'out' ? 'out' : 'in',
          depositBatchId,
        }}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('cheques.batchClearing.emptyTitle'),
          message: t('cheques.batchClearing.emptyMessage'),
        }}
        submitLabel={t('cheques.transitions.clear.action')}
        renderSheet={(batch) => <BatchClearingSheet {...batch} />}
      />
    </RequirePermission>
  );
}
