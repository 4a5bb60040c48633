import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InitialTargetLoader } from '@/components/requests/InitialTargetLoader';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { NoAccessScreen } from '@/components/ui';
import { RequestVisitForm } from '@/components/visits/RequestVisitForm';
import { VisitForm } from '@/components/visits/VisitForm';

export default function NewVisitScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const { canBookVisit } = useMaintenanceAccess();
  const title = t('visits.new');

  if (!canBookVisit) {
    return <NoAccessScreen title={title} />;
  }
  if (requestId) return <RequestVisitForm requestId={requestId} />;
  return (
    <InitialTargetLoader title={title}>
      {(target) => <VisitForm initialTarget={target} />}
    </InitialTargetLoader>
  );
}
