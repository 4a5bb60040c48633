import { useTranslation } from 'react-i18next';

import { ActionItemList } from '@/components/home/ActionItemList';
import { QueryScreen, StackScreen } from '@/components/ui';
import { useGetDashboardQuery } from '@/store/api';

export default function ActionItemsScreen() {
  const { t } = useTranslation();
  const query = useGetDashboardQuery();

  return (
    <QueryScreen title={t('home.actionItems.title')} query={query}>
      {({ actionGroups }) => (
        <StackScreen title={t('home.actionItems.title')}>
          <ActionItemList groups={actionGroups} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
