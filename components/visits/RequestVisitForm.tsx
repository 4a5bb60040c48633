import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useGetRequestQuery } from '@/store/api';

import { VisitForm } from './VisitForm';

export function RequestVisitForm({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const query = useGetRequestQuery({ id: requestId });

  return (
    <QueryScreen title={t('visits.new')} query={query}>
      {(request) => (
        <VisitForm request={request} initialTarget={{ ...request, id: request.targetId }} />
      )}
    </QueryScreen>
  );
}
