import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { formatRequestNumber } from '@/components/requests/requestLabels';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { Card, SectionHeader, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { VisitDetail } from '@/store/api';

import { RequestPhotos } from './RequestPhotos';

/** The visit's request. A technician who cannot open the request gets its files here. */
export function VisitRequestSection({ visit }: { visit: VisitDetail }) {
  const { requestId, requestNumber, requestType, requestDescription } = visit;
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { canViewRequests } = useMaintenanceAccess();
  if (!requestId || !requestNumber || !requestType || !requestDescription) return null;

  return (
    <>
      <SectionHeader
        title={t('requests.numberedTitle', { number: formatRequestNumber(requestNumber) })}
      />
      <Card onPress={canViewRequests ? () => router.push(`/requests/${requestId}`) : undefined}>
        <Text variant="captionStrong" color={canViewRequests ? 'primary' : 'muted'}>
          {t(`requests.typeTitles.${requestType}`)}
        </Text>
        <Text>{formatName(requestDescription)}</Text>
        {canViewRequests && <RequestPhotos requestId={requestId} />}
      </Card>
      {!canViewRequests && <AttachmentSection parentType="request" parentId={requestId} />}
    </>
  );
}
