import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';

import { FieldFrame, Notice } from '@/components/ui';
import type { MediaSelection } from '@/hooks/useMediaSelection';
import { useDeviceServices } from '@/lib/device';
import { spacing } from '@/lib/theme';
import { MAX_BATCH_FILE_COUNT, MAX_FILE_MEGABYTES } from '@/lib/uploads/files';

import { CameraModal } from './CameraModal';
import { FileTile } from './FileTile';
import { SourceButton } from './SourceButton';
import { TileGrid } from './TileGrid';

type PickerError = 'cameraDenied' | 'libraryDenied' | 'failed';

interface MediaFieldProps {
  selection: MediaSelection;
  label?: string;
  errorMessage?: string;
}

/** Picks photos, videos and documents into `selection`. */
export function MediaField({ selection, label, errorMessage }: MediaFieldProps) {
  const { files, oversizedNames, excessCount, addFiles, removeFile } = selection;
  const { t } = useTranslation();
  const { mediaPicker } = useDeviceServices();
  const [pickerError, setPickerError] = useState<PickerError>();
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = MAX_BATCH_FILE_COUNT - files.length;
  const limits = { max: MAX_BATCH_FILE_COUNT, size: MAX_FILE_MEGABYTES };

  async function openLibrary() {
    if (!(await mediaPicker.requestLibraryAccess())) return setPickerError('libraryDenied');
    addFiles(await mediaPicker.pickFromLibrary(remainingCount));
  }

  async function openCamera() {
    if (!(await mediaPicker.requestCameraAccess())) return setPickerError('cameraDenied');
    setIsCameraOpen(true);
  }

  async function openDocuments() {
    addFiles(await mediaPicker.pickDocuments());
  }

  async function runPicker(openPicker: () => Promise<void>) {
    Keyboard.dismiss();
    setPickerError(undefined);
    setIsPicking(true);
    await openPicker().catch(() => setPickerError('failed'));
    setIsPicking(false);
  }

  const sources = [
    { name: 'library', icon: 'images-outline', openPicker: openLibrary },
    { name: 'camera', icon: 'camera-outline', openPicker: openCamera },
    { name: 'documents', icon: 'document-attach-outline', openPicker: openDocuments },
  ] as const;

  return (
    <View style={styles.field}>
      <FieldFrame
        label={label ?? t('common.optionalLabel', { label: t('attachments.picker.label') })}
        errorMessage={errorMessage}
        hint={
          files.length > 0
            ? t('attachments.picker.count', { selected: files.length, ...limits })
            : t('attachments.picker.limits', limits)
        }
      >
        <View style={styles.sources}>
          {sources.map(({ name, icon, openPicker }) => (
            <SourceButton
              key={name}
              icon={icon}
              label={t(`attachments.picker.${name}`)}
              isDisabled={isPicking || remainingCount === 0}
              onPress={() => runPicker(openPicker)}
            />
          ))}
        </View>
      </FieldFrame>
      {pickerError && (
        <Notice
          tone="warning"
          message={t(`attachments.picker.${pickerError}`)}
          action={
            pickerError !== 'failed' && {
              label: t('attachments.picker.openSettings'),
              isAvailableOffline: true,
              onPress: () => void Linking.openSettings(),
            }
          }
        />
      )}
      {oversizedNames.map((name, index) => (
        <Notice
          key={index}
          tone="danger"
          message={t('attachments.picker.oversized', { name, ...limits })}
        />
      ))}
      {excessCount > 0 && (
        <Notice tone="warning" message={t('attachments.picker.excess', limits)} />
      )}
      {files.length > 0 && (
        <TileGrid>
          {files.map((file) => (
            <FileTile
              key={file.uri}
              kind={file.kind}
              name={file.name}
              label={t('attachments.picker.remove', { name: file.name })}
              image={file.kind === 'photo' ? { uri: file.uri } : undefined}
              video={file.kind === 'video' ? { uri: file.uri, cacheKey: file.uri } : undefined}
              badge="close"
              onPress={() => removeFile(file)}
            />
          ))}
        </TileGrid>
      )}
      {isCameraOpen && <CameraModal selection={selection} onClose={() => setIsCameraOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  sources: { flexDirection: 'row', gap: spacing.sm },
});
