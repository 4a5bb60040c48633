import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '@/components/ui';
import { UploadProgress } from '@/components/uploads/UploadProgress';
import { useAppSelector } from '@/store/hooks';
import { selectOwnBatches } from '@/store/uploads/uploadsSlice';

export default function UploadBatchScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useAppSelector(selectOwnBatches).find((candidate) => candidate.id === id);

  return batch ? (
    <UploadProgress batch={batch} />
  ) : (
    <StackScreen title={t('attachments.upload.title')}>
      <EmptyState
        icon="cloud-done-outline"
        title={t('attachments.queue.emptyTitle')}
        message={t('attachments.queue.emptyMessage')}
      />
    </StackScreen>
  );
}
