import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatBatchNumber } from '@/components/cheques/chequeRules';
import { AmountText, ListRow, PagedList, StackScreen, Text } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { usePagedQuery } from '@/store/api/paging';

export default function DepositBatchListScreen() {
  const { t } = useTranslation();
  const { formatDate, formatIdentifier, joinDetails } = useFormatter();
  const { canEdit } = usePermission('cheques');
  const query = usePagedQuery('listDepositBatches', {});

  return (
    <StackScreen title={t('cheques.batches.title')}>
      <PagedList
        query={query}
        renderItem={(batch) => (
          <ListRow
            icon="receipt-outline"
            title={formatDate(batch.depositDate)}
            subtitle={joinDetails(
              formatIdentifier(formatBatchNumber(batch.number)),
              batch.bankAccountName,
            )}
            trailing={
              <>
                <AmountText amount={batch.amount} hideCurrency />
                <Text variant="caption" color="muted">
                  {t('cheques.count', { count: batch.chequeCount })}
                </Text>
              </>
            }
            onPress={() => router.push(`/deposit-batches/${batch.id}`)}
          />
        )}
        emptyState={{
          icon: 'receipt-outline',
          title: t('cheques.batches.emptyTitle'),
          message: t('cheques.batches.emptyMessage'),
        }}
        createAction={
          canEdit && {
            label: t('cheques.batchDeposit.title'),
            onPress: () => router.push('/cheques/deposit'),
          }
        }
      />
    </StackScreen>
  );
}
