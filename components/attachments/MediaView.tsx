import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import { getFileKind } from '@/lib/uploads/files';
import type { AttachmentResponse } from '@/store/api';

import { useAttachmentSource } from './useAttachmentSource';
import { ZoomableView } from './ZoomableView';

interface MediaViewProps {
  attachment: AttachmentResponse;
  onSwipe: (distance: number) => void;
}

/** One photo or video at full size. */
export function MediaView({ attachment: { id, mime, fileName }, onSwipe }: MediaViewProps) {
  const { t } = useTranslation();
  const { VideoPlayer } = useDeviceServices();
  const source = useAttachmentSource(id, 'content');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.states.errorTitle')}
        message={t('attachments.downloadFailed')}
        action={{ label: t('common.actions.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  if (getFileKind(mime) === 'video') {
    return <VideoPlayer source={source} onError={() => setStatus('failed')} />;
  }
  return (
    <ZoomableView onSwipe={onSwipe}>
      {status === 'loading' && <ActivityIndicator style={StyleSheet.absoluteFill} />}
      <Image
        accessible
        accessibilityLabel={fileName}
        source={source}
        contentFit="contain"
        allowDownscaling={false}
        transition={120}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.image}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
