import { useTranslation } from 'react-i18next';

import { NotFoundState, StackScreen } from '@/components/ui';

export default function UnmatchedRouteScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <NotFoundState />
    </StackScreen>
  );
}
