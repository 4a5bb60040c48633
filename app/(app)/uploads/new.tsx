import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAttachmentAccess } from '@/components/attachments/useAttachmentAccess';
import { NoAccessScreen } from '@/components/ui';
import { UploadForm } from '@/components/uploads/UploadForm';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

export default function NewUploadScreen() {
  const { t } = useTranslation();
  const { parentType, parentId } = useLocalSearchParams<AttachmentParent>();
  const { canUpload } = useAttachmentAccess(parentType);

  return canUpload ? (
    <UploadForm parentType={parentType} parentId={parentId} />
  ) : (
    <NoAccessScreen title={t('attachments.upload.title')} />
  );
}
