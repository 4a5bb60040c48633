import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';

import { type AttachmentBatch, isMedia } from './attachmentBatches';
import { AttachmentTile } from './AttachmentTile';
import { DocumentRow } from './DocumentRow';
import { TileGrid } from './TileGrid';

export function AttachmentBatchCard({ batch }: { batch: AttachmentBatch }) {
  const [{ description, createdAt, createdByName }] = batch;
  const { t } = useTranslation();
  const { formatName, formatTimestamp, joinDetails } = useFormatter();
  const media = batch.filter(isMedia);
  const documents = batch.filter((attachment) => !isMedia(attachment));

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
            {media.map((attachment) => (
              <AttachmentTile key={attachment.id} attachment={attachment} />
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
