import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BatchClearingSheet } from '@/components/cheques/BatchClearingSheet';
import { getTransitionKey } from '@/components/cheques/chequeRules';
import { ChequeSelectionScreen } from '@/components/cheques/ChequeSelectionScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

type RouteParams = { direction?: string; depositBatchId?: string };

/** Offers the deposited cheques of one `direction`, or those of one `depositBatchId`. */
export default function ClearChequesScreen() {
  const { t } = useTranslation();
  const { depositBatchId, ...params } = useLocalSearchParams<RouteParams>();
  const direction = params.direction === 'out' ? 'out' : 'in';
  const title = t(`cheques.batchClearing.title.${direction}`);

  return (
    <RequirePermission screen="cheques" action="canEdit" title={title}>
      <ChequeSelectionScreen
        title={title}
        args={{
          status: 'deposited',
          direction,
          depositBatchId,
        }}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('cheques.batchClearing.emptyTitle'),
          message: t('cheques.batchClearing.emptyMessage'),
        }}
        submitLabel={t(`${getTransitionKey('clear', direction)}.action`)}
        renderSheet={(batch) => <BatchClearingSheet {...batch} direction={direction} />}
      />
    </RequirePermission>
  );
}
