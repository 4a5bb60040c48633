import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Notice, Row, Text, Touchable } from '@/components/ui';
import type { MediaSelection } from '@/hooks/useMediaSelection';
import { darkPalette, radii, spacing } from '@/lib/theme';
import { MAX_BATCH_FILE_COUNT } from '@/lib/uploads/files';

import { DarkTheme } from './DarkTheme';

interface CameraModalProps {
  selection: MediaSelection;
  onClose: () => void;
}

/** Adds each photo to `selection` as it is taken, and stays open for the next one. */
export function CameraModal({ selection, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lastPhotoUri, setLastPhotoUri] = useState<string>();
  const count = selection.files.length;
  const canTakePhoto = isReady && count < MAX_BATCH_FILE_COUNT;

  async function takePhoto() {
    setIsReady(false);
    const photo = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    setIsReady(true);
    setHasFailed(!photo);
    if (!photo) return;
    setLastPhotoUri(photo.uri);
    selection.addFiles([{ uri: photo.uri, name: `IMG_${Date.now()}.jpg`, kind: 'photo', size: 0 }]);
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <DarkTheme>
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
            <Text variant="bodyStrong" role="heading" aria-live="polite" style={styles.count}>
              {t('attachments.picker.count', { selected: count, max: MAX_BATCH_FILE_COUNT })}
            </Text>
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              label={t(isTorchOn ? 'attachments.camera.torchOff' : 'attachments.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Row>
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
            style={styles.camera}
          />
          {hasFailed && <Notice tone="danger" message={t('attachments.camera.failed')} />}
          <Row style={styles.controls}>
            <View style={styles.side}>
              {!!lastPhotoUri && <Image source={{ uri: lastPhotoUri }} style={styles.lastPhoto} />}
            </View>
            <Touchable
              aria-label={t('attachments.camera.takePhoto')}
              disabled={!canTakePhoto}
              onPress={takePhoto}
              style={[styles.shutter, !canTakePhoto && styles.disabled]}
            >
              <View style={styles.shutterDisc} />
            </Touchable>
            <Button
              label={t('common.actions.done')}
              isAvailableOffline
              onPress={onClose}
              style={styles.side}
            />
          </Row>
        </View>
      </DarkTheme>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkPalette.colors.background },
  header: { padding: spacing.sm },
  count: { flexShrink: 1 },
  camera: { flex: 1 },
  controls: { padding: spacing.xl },
  side: { width: 88, paddingHorizontal: 0 },
  lastPhoto: { width: 52, height: 52, borderRadius: radii.input },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: darkPalette.colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: darkPalette.colors.text },
  disabled: { opacity: 0.4 },
});
