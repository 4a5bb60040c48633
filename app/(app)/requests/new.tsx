import { useTranslation } from 'react-i18next';

import { InitialTargetLoader } from '@/components/requests/InitialTargetLoader';
import { RequestForm } from '@/components/requests/RequestForm';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { NoAccessScreen } from '@/components/ui';

export default function NewRequestScreen() {
  const { t } = useTranslation();
  const { canCreateRequest } = useMaintenanceAccess();
  const title = t('requests.new');

  if (!canCreateRequest) {
    return <NoAccessScreen title={title} />;
  }
  return (
    <InitialTargetLoader title={title}>
      {(target) => <RequestForm initialTarget={target} />}
    </InitialTargetLoader>
  );
}
