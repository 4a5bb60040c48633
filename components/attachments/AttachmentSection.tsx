import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Action, Button, InlineList, SectionHeader } from '@/components/ui';
import { UploadSummaryCard } from '@/components/uploads/UploadSummaryCard';
import { isRetryableError } from '@/lib/http/apiError';
import { useAppSelector } from '@/store/hooks';
import { type AttachmentParent, isUnsent, selectOwnBatches } from '@/store/uploads/uploadsSlice';

import { AttachmentBatchCard } from './AttachmentBatchCard';
import { groupByBatch, useAttachmentsQuery } from './attachmentBatches';
import { useAttachmentAccess } from './useAttachmentAccess';

interface AttachmentSectionProps extends AttachmentParent {
  /** False under a tab that already names the section. */
  hasHeader?: boolean;
}

/** A record's files by batch, below its unfinished uploads. */
export function AttachmentSection({
  parentType,
  parentId,
  hasHeader = true,
}: AttachmentSectionProps) {
  const { t } = useTranslation();
  const { canUpload } = useAttachmentAccess(parentType);
  const query = useAttachmentsQuery({ parentType, parentId });
  const unfinishedBatches = useAppSelector(selectOwnBatches).filter(
    (batch) => batch.parentId === parentId && batch.files.some(isUnsent),
  );
  const isEmpty = query.currentData?.length === 0;
  // Files can be queued during an outage, but not for a record that is missing or forbidden.
  const isParentUnavailable = !!query.error && !isRetryableError(query.error);

  const addAction: Action | false = canUpload &&
    !isParentUnavailable && {
      label: t('attachments.add'),
      icon: 'add',
      isAvailableOffline: true,
      onPress: () => router.push({ pathname: '/uploads/new', params: { parentType, parentId } }),
    };
  // An empty list has the action in its empty state.
  const topAction = (!isEmpty || unfinishedBatches.length > 0) && addAction;

  return (
    <>
      {hasHeader ? (
        <SectionHeader title={t('attachments.title')} action={topAction} />
      ) : (
        topAction && <Button variant="secondary" {...topAction} />
      )}
      {unfinishedBatches.map((batch) => (
        <UploadSummaryCard
          key={batch.id}
          batch={batch}
          caption={batch.description}
          onPress={() => router.push(`/uploads/${batch.id}`)}
        />
      ))}
      {!(isEmpty && unfinishedBatches.length > 0) && (
        <InlineList
          query={query}
          emptyState={{
            icon: 'images-outline',
            title: t('attachments.emptyTitle'),
            message: canUpload ? t('attachments.emptyMessage') : undefined,
            action: addAction,
          }}
        >
          {(attachments) =>
            groupByBatch(attachments).map((batch) => (
              <AttachmentBatchCard key={batch[0].batchId} batch={batch} />
            ))
          }
        </InlineList>
      )}
    </>
  );
}
