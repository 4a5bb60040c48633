import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { TileGrid } from '@/components/attachments/TileGrid';
import {
  type Action,
  FieldFrame,
  goBack,
  Notice,
  ScrollContent,
  StackScreen,
  Text,
  useAction,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/lib/format';
import { getErrorMessage } from '@/lib/http/apiError';
import { useAppDispatch } from '@/store/hooks';
import {
  filesDiscarded,
  filesRetried,
  isUnsent,
  type UploadBatch,
  type UploadFile,
} from '@/store/uploads/uploadsSlice';

import { UploadSummaryCard } from './UploadSummaryCard';
import { UploadTile } from './UploadTile';

function describeFailure(t: TFunction, { error }: UploadFile): string {
  const isParentDeleted = error?.fields.some(({ field }) => field === 'parentId');
  return isParentDeleted ? t('errors.errorCodes.not_found') : getErrorMessage(t, error);
}

export function UploadProgress({ batch }: { batch: UploadBatch }) {
  const { files, description, companyId } = batch;
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { runAction } = useAction();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const unsentIds = files.filter(isUnsent).map(({ id }) => id);
  const failedFiles = files.filter(({ status }) => status === 'failed');
  const failureMessages = [...new Set(failedFiles.map((file) => describeFailure(t, file)))];
  const isWaiting = unsentIds.length > failedFiles.length;
  const waitingHint = t(isOnline ? 'attachments.upload.canLeave' : 'attachments.upload.offline');

  const retryAction: Action = {
    label: t('attachments.upload.retry', { count: failedFiles.length }),
    isAvailableOffline: true,
    onPress: () => dispatch(filesRetried(unsentIds)),
  };
  const doneAction: Action = {
    label: t('common.actions.done'),
    isAvailableOffline: true,
    onPress: goBack,
  };
  const discardAction: Action = {
    label: t('attachments.upload.discard.action'),
    icon: 'trash-outline',
    isDestructive: true,
    isAvailableOffline: true,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('attachments.upload.discard.title'),
          message: t('attachments.upload.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          isDestructive: true,
        },
        request: async () => dispatch(filesDiscarded(unsentIds)),
        onSuccess: goBack,
      }),
  };

  return (
    <StackScreen
      title={t('attachments.upload.title')}
      menuActions={[unsentIds.length > 0 && discardAction]}
      footerActions={[failedFiles.length > 0 ? retryAction : doneAction]}
    >
      <ScrollContent>
        <UploadSummaryCard batch={batch} caption={isWaiting ? waitingHint : null} />
        {failureMessages.map((message) => (
          <Notice key={message} tone="danger" message={message} />
        ))}
        {!!description && (
          <FieldFrame label={t('attachments.upload.description')}>
            <Text>{formatName(description)}</Text>
          </FieldFrame>
        )}
        <TileGrid>
          {files.map((file) => (
            <UploadTile key={file.id} file={file} companyId={companyId} />
          ))}
        </TileGrid>
      </ScrollContent>
    </StackScreen>
  );
}
