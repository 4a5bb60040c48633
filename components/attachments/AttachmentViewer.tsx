import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { goBack, IconButton, StackScreen, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { sizes, spacing } from '@/lib/theme';
import type { AttachmentResponse } from '@/store/api';

import { MediaView } from './MediaView';
import { useAttachmentActions } from './useAttachmentActions';

interface AttachmentViewerProps {
  attachment: AttachmentResponse;
  /** The record's photos and videos, `attachment` among them. */
  media: AttachmentResponse[];
  onSelect: (id: string) => void;
}

export function AttachmentViewer({ attachment, media, onSelect }: AttachmentViewerProps) {
  const { id, description, fileName, createdByName, createdAt } = attachment;
  const { t } = useTranslation();
  const { formatName, formatTimestamp, joinDetails } = useFormatter();
  const index = media.indexOf(attachment);
  const [previous, next] = [media[index - 1], media[index + 1]];
  const neighbor = next ?? previous;
  const { openAction, menuActions } = useAttachmentActions(attachment, () =>
    neighbor ? onSelect(neighbor.id) : goBack(),
  );

  function handleSwipe(distance: number) {
    const isForward = I18nManager.isRTL ? distance > 0 : distance < 0;
    const target = isForward ? next : previous;
    if (target) onSelect(target.id);
  }

  return (
    <StackScreen
      title={t('attachments.viewer.position', { position: index + 1, total: media.length })}
      headerActions={openAction.isLoading && <ActivityIndicator size={20} />}
      menuActions={menuActions}
    >
      <MediaView key={id} attachment={attachment} onSwipe={handleSwipe} />
      <View style={styles.footer}>
        <View style={styles.step}>
          {previous && (
            <IconButton
              icon="chevron-back"
              label={t('attachments.viewer.previous')}
              isRaised
              onPress={() => onSelect(previous.id)}
            />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2} isCentered>
            {formatName(description ?? fileName)}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {joinDetails(createdByName, formatTimestamp(createdAt))}
          </Text>
        </View>
        <View style={styles.step}>
          {next && (
            <IconButton
              icon="chevron-forward"
              label={t('attachments.viewer.next')}
              isRaised
              onPress={() => onSelect(next.id)}
            />
          )}
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  step: { width: sizes.touchTarget },
  texts: { flex: 1 },
});
