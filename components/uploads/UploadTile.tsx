import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileTile } from '@/components/attachments/FileTile';
import { useAttachmentSource } from '@/components/attachments/useAttachmentSource';
import { ActionSheet, IconDisc, ProgressBar } from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import { useAppTheme } from '@/lib/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filesDiscarded, filesRetried, type UploadFile } from '@/store/uploads/uploadsSlice';

const STATUS_DISCS = {
  waiting: { icon: 'time-outline', tone: 'neutral' },
  uploaded: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'refresh', tone: 'danger' },
} as const;

interface UploadTileProps {
  file: UploadFile;
  companyId: string;
}

/** One file of a batch with its state. Pressing an unsent file offers to retry or remove it. */
export function UploadTile({ file, companyId }: UploadTileProps) {
  const { id, source, status, isStored, thumbnailId } = file;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { uploadStorage } = useDeviceServices();
  const dispatch = useAppDispatch();
  const thumbnail = useAttachmentSource(thumbnailId ?? '', 'thumbnail', companyId);
  const fraction = useAppSelector((state) => state.uploads.progressByFileId[id]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSending = fraction !== undefined;
  const label = t(`attachments.upload.fileStatuses.${isSending ? 'sending' : status}`, {
    name: source.name,
  });

  function getImage() {
    if (status === 'uploaded') return thumbnailId ? thumbnail : undefined;
    if (source.kind !== 'photo') return undefined;
    return { uri: isStored ? uploadStorage.getFileUri(id) : source.uri };
  }

  return (
    <>
      <FileTile
        kind={source.kind}
        name={source.name}
        label={label}
        image={getImage()}
        // The form has rendered the frame under this key, which outlives the picker's copy.
        video={source.kind === 'video' ? { uri: source.uri, cacheKey: source.uri } : undefined}
        onPress={status === 'uploaded' ? undefined : () => setIsMenuOpen(true)}
        overlay={
          isSending ? (
            <View style={styles.progress}>
              <ProgressBar label={source.name} segments={[{ fraction, color: colors.primary }]} />
            </View>
          ) : (
            <IconDisc {...STATUS_DISCS[status]} />
          )
        }
      />
      {isMenuOpen && status !== 'uploaded' && (
        <ActionSheet
          title={source.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            status === 'failed' && {
              label: t('common.actions.retry'),
              icon: 'refresh',
              isAvailableOffline: true,
              onPress: () => dispatch(filesRetried([id])),
            },
            {
              label: t('attachments.upload.removeFile'),
              icon: 'trash-outline',
              isDestructive: true,
              isAvailableOffline: true,
              onPress: () => dispatch(filesDiscarded([id])),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: '72%' },
});
