import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { AmountText, Card, PagedList, StackScreen, Text, useFileDownload } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { DepositBatchResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { ChequeRow } from './ChequeRow';
import { formatBatchNumber, MAX_BATCH_CHEQUE_COUNT } from './chequeRules';

export function DepositBatchDetail({ batch }: { batch: DepositBatchResponse }) {
  const depositBatchId = batch.id;
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatter();
  const { canEdit } = usePermission('cheques');
  const { downloadFile, isDownloading } = useFileDownload();
  const historyAction = useHistoryAction('deposit_batch', depositBatchId);
  const query = usePagedQuery('listCheques', { depositBatchId, limit: MAX_BATCH_CHEQUE_COUNT });
  const canClear = canEdit && query.currentData?.some(({ status }) => status === 'deposited');

  return (
    <StackScreen
      title={t('cheques.batches.name', { number: formatBatchNumber(batch.number) })}
      menuActions={[historyAction]}
      footerActions={[
        {
          label: t('cheques.batches.share'),
          icon: 'share-outline',
          isLoading: isDownloading,
          onPress: () => downloadFile(`/deposit-batches/${depositBatchId}/slip`),
        },
        canClear && {
          label: t('cheques.batchClearing.title.in'),
          onPress: () => router.push({ pathname: '/cheques/clear', params: { depositBatchId } }),
        },
      ]}
    >
      <PagedList
        query={query}
        header={
          <Card>
            <AmountText amount={batch.amount} variant="title" />
            <Text variant="caption" color="muted">
              {joinDetails(
                t('cheques.count', { count: batch.chequeCount }),
                formatDate(batch.depositDate),
                batch.bankAccountName,
              )}
            </Text>
          </Card>
        }
        renderItem={(cheque) => <ChequeRow cheque={cheque} />}
        emptyState={{ icon: 'wallet-outline', title: t('cheques.empty.in.title') }}
      />
    </StackScreen>
  );
}
