import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ProgressBar, Row, StatusChip, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { chartColors, useAppTheme } from '@/lib/theme';
import type { UploadBatch, UploadFile } from '@/store/uploads/uploadsSlice';

interface UploadSummaryCardProps {
  batch: UploadBatch;
  caption?: string | null;
  onPress?: () => void;
}

export function UploadSummaryCard({ batch: { files }, caption, onPress }: UploadSummaryCardProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const isOnline = useIsOnline();
  const countFiles = (status: UploadFile['status']) =>
    files.filter((file) => file.status === status).length;
  const total = files.length;
  const uploadedCount = countFiles('uploaded');
  const failedCount = countFiles('failed');
  const counter = t('attachments.upload.counter', { uploaded: uploadedCount, total });

  function renderChip() {
    if (failedCount > 0) {
      const label = t('attachments.upload.failedCount', { count: failedCount });
      return <StatusChip tone="danger" label={label} />;
    }
    if (uploadedCount === total) {
      return <StatusChip tone="success" label={t('attachments.upload.complete')} />;
    }
    return !isOnline && <StatusChip tone="warning" label={t('attachments.upload.queued')} />;
  }

  return (
    <Card onPress={onPress}>
      <Row>
        <Text variant="heading" aria-live="polite" style={styles.counter}>
          {counter}
        </Text>
        {renderChip()}
      </Row>
      <ProgressBar
        label={counter}
        segments={[
          { fraction: uploadedCount / total, color: chartColors.primary },
          { fraction: failedCount / total, color: tones.danger.foreground },
        ]}
      />
      {!!caption && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
});
