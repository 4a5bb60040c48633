import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { getFileKind } from '@/lib/uploads/files';

import { type AttachmentBatch, isMedia } from './attachmentBatches';
import { DocumentRow } from './DocumentRow';
import { FileTile } from './FileTile';
import { TileGrid } from './TileGrid';
import { useAttachmentAccess } from './useAttachmentAccess';
import { useAttachmentSource } from './useAttachmentSource';

export function AttachmentBatchCard({ batch }: { batch: AttachmentBatch }) {
  const [{ description, createdAt, createdByName, parentType, parentId }] = batch;
  const { t } = useTranslation();
  const { formatName, formatTimestamp, joinDetails } = useFormatter();
  const { canShareWithTenant } = useAttachmentAccess(parentType);
  const getSource = useAttachmentSource();
  const media = batch.filter(isMedia);
  const documents = batch.filter((attachment) => !isMedia(attachment));

  function openViewer(id: string) {
    router.push({ pathname: '/attachments/[id]', params: { id, parentType, parentId } });
  }

  return (
    <RowGroup>
      <View style={styles.content}>
        <View>
          <Text variant="bodyStrong">
            {description
              ? formatName(description)
              : t('attachments.fileCount', { count: batch.length })}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(createdByName, formatTimestamp(createdAt))}
          </Text>
        </View>
        {media.length > 0 && (
          <TileGrid>
            {media.map(({ id, fileName, mime, hasThumbnail, isShared }) => (
              <FileTile
                key={id}
                kind={getFileKind(mime)}
                name={fileName}
                image={hasThumbnail ? getSource(id, 'thumbnail') : undefined}
                badge={canShareWithTenant && isShared && 'eye-outline'}
                onPress={() => openViewer(id)}
              />
            ))}
          </TileGrid>
        )}
      </View>
      {documents.map((attachment) => (
        <DocumentRow key={attachment.id} attachment={attachment} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
