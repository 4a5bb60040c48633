import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { NoAccessScreen, QueryScreen } from '@/components/ui';
import { RescheduleForm } from '@/components/visits/RescheduleForm';
import { useGetVisitQuery } from '@/store/api';

export default function RescheduleVisitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canSupervise } = useMaintenanceAccess();
  const query = useGetVisitQuery({ id });
  const title = t('visits.reschedule.title');

  if (!canSupervise) {
    return <NoAccessScreen title={title} />;
  }
  return (
    <QueryScreen title={title} query={query}>
      {(visit) => <RescheduleForm visit={visit} />}
    </QueryScreen>
  );
}
