import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  type OptionalAction,
  useAction,
  useDeleteAction,
  useSnackbar,
} from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import {
  type AttachmentResponse,
  useDeleteAttachmentMutation,
  useUpdateAttachmentMutation,
} from '@/store/api';

import { useAttachmentAccess } from './useAttachmentAccess';
import { useAttachmentSource } from './useAttachmentSource';

export function useAttachmentActions(attachment: AttachmentResponse, onDeleted?: () => void) {
  const { id, fileName, isShared } = attachment;
  const { t } = useTranslation();
  const { attachmentFiles } = useDeviceServices();
  const { showError } = useSnackbar();
  const { runAction } = useAction();
  const { canShareWithTenant } = useAttachmentAccess(attachment.parentType);
  const source = useAttachmentSource(id, 'content');
  const [updateAttachment] = useUpdateAttachmentMutation();
  const [deleteAttachment] = useDeleteAttachmentMutation();
  const [isDownloading, setIsDownloading] = useState(false);

  async function openFile() {
    setIsDownloading(true);
    try {
      await attachmentFiles.shareFile(source, attachment);
    } catch {
      showError(t('attachments.downloadFailed'));
    } finally {
      setIsDownloading(false);
    }
  }

  const openAction: Action = {
    label: t('attachments.open'),
    icon: 'share-outline',
    isAvailableOffline: true,
    isLoading: isDownloading,
    onPress: openFile,
  };
  const sharingAction: Action = {
    label: t(isShared ? 'attachments.tenant.hide' : 'attachments.tenant.show'),
    icon: isShared ? 'eye-off-outline' : 'eye-outline',
    onPress: () =>
      runAction({
        request: () => updateAttachment({ id, attachmentUpdate: { isShared: !isShared } }).unwrap(),
        successMessage: t(isShared ? 'attachments.tenant.hidden' : 'attachments.tenant.shown'),
      }),
  };
  const deleteAction = useDeleteAction({
    label: t('attachments.delete.action'),
    title: t('attachments.delete.title', { name: fileName }),
    message: t('attachments.delete.message'),
    successMessage: t('attachments.delete.success'),
    request: () => deleteAttachment({ id }).unwrap(),
    onSuccess: onDeleted,
  });

  const menuActions: OptionalAction[] = [
    openAction,
    canShareWithTenant && sharingAction,
    attachment.canDelete && deleteAction,
  ];
  return { openAction, menuActions };
}
