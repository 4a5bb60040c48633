import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent, StackScreen } from '@/components/ui';
import { UploadSummaryCard } from '@/components/uploads/UploadSummaryCard';
import { useFormatter } from '@/lib/format';
import { useAppSelector } from '@/store/hooks';
import { selectMemberships } from '@/store/sessionSlice';
import { selectOwnBatches, type UploadBatch } from '@/store/uploads/uploadsSlice';

export default function UploadQueueScreen() {
  const { t } = useTranslation();
  const { formatTimestamp, getLocalizedName, joinDetails } = useFormatter();
  const batches = useAppSelector(selectOwnBatches);
  const memberships = useAppSelector(selectMemberships);

  function describeBatch({ description, companyId, createdAt }: UploadBatch): string {
    const company = memberships.find((membership) => membership.companyId === companyId)?.company;
    const companyName = memberships.length > 1 && company && getLocalizedName(company);
    return joinDetails(description, companyName, formatTimestamp(createdAt));
  }

  return (
    <StackScreen title={t('attachments.queue.title')}>
      <ScrollContent>
        {batches.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            title={t('attachments.queue.emptyTitle')}
            message={t('attachments.queue.emptyMessage')}
          />
        )}
        {[...batches].reverse().map((batch) => (
          <UploadSummaryCard
            key={batch.id}
            batch={batch}
            caption={describeBatch(batch)}
            onPress={() => router.push(`/uploads/${batch.id}`)}
          />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
