import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ActionSheet, IconButton, ListRow } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { AttachmentResponse } from '@/store/api';

import { formatFileSize } from './formatFileSize';
import { useAttachmentAccess } from './useAttachmentAccess';
import { useAttachmentActions } from './useAttachmentActions';

export function DocumentRow({ attachment }: { attachment: AttachmentResponse }) {
  const { fileName, size, mime, isShared, parentType } = attachment;
  const { t } = useTranslation();
  const { formatName, joinDetails } = useFormatter();
  const { canShareWithTenant } = useAttachmentAccess(parentType);
  const { openAction, menuActions } = useAttachmentActions(attachment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="document-text-outline"
        tone={mime === 'application/pdf' ? 'danger' : 'info'}
        title={formatName(fileName)}
        subtitle={joinDetails(
          formatFileSize(t, size),
          canShareWithTenant && isShared && t('attachments.tenant.shown'),
        )}
        trailing={openAction.isLoading && <ActivityIndicator size={20} />}
        isDisabled={openAction.isLoading}
        onPress={openAction.onPress}
        accessory={
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={t('attachments.fileActions', { name: fileName })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <ActionSheet title={fileName} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
