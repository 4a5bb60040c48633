import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAttachmentsQuery } from '@/components/attachments/attachmentBatches';
import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { ScrollContent, StackScreen } from '@/components/ui';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

/** The files of a record whose own screen has no room for them. */
export default function AttachmentsScreen() {
  const { t } = useTranslation();
  const { parentType, parentId } = useLocalSearchParams<AttachmentParent>();
  const { refetch } = useAttachmentsQuery({ parentType, parentId });

  return (
    <StackScreen title={t('attachments.title')}>
      <ScrollContent onRefresh={refetch}>
        <AttachmentSection parentType={parentType} parentId={parentId} hasHeader={false} />
      </ScrollContent>
    </StackScreen>
  );
}
