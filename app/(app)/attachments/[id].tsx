import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  groupByBatch,
  isMedia,
  useAttachmentsQuery,
} from '@/components/attachments/attachmentBatches';
import { AttachmentViewer } from '@/components/attachments/AttachmentViewer';
import { DarkTheme } from '@/components/attachments/DarkTheme';
import { NotFoundState, QueryScreen, Spinner, StackScreen } from '@/components/ui';
import type { AttachmentResponse } from '@/store/api';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

export default function AttachmentScreen() {
  const { t } = useTranslation();
  const { id, parentType, parentId } = useLocalSearchParams<AttachmentParent & { id: string }>();
  const query = useAttachmentsQuery({ parentType, parentId });

  function renderViewer(attachments: AttachmentResponse[]) {
    const media = groupByBatch(attachments).flat().filter(isMedia);
    const attachment = media.find((candidate) => candidate.id === id);
    return attachment ? (
      <AttachmentViewer
        attachment={attachment}
        media={media}
        onSelect={(nextId) => router.setParams({ id: nextId })}
      />
    ) : (
      <StackScreen title={t('attachments.title')}>
        <NotFoundState />
      </StackScreen>
    );
  }

  return (
    <DarkTheme>
      <QueryScreen title={t('attachments.title')} query={query} loadingState={<Spinner />}>
        {renderViewer}
      </QueryScreen>
    </DarkTheme>
  );
}
