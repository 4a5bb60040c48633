import { useTranslation } from 'react-i18next';

import { RequireRole } from '@/components/shell/RequireRole';
import { MemberList } from '@/components/team/MemberList';
import { TEAM_MANAGER_ROLES } from '@/components/team/roles';
import { StackScreen } from '@/components/ui';

export default function TeamScreen() {
  const { t } = useTranslation();
  return (
    <RequireRole roles={TEAM_MANAGER_ROLES} title={t('team.title')}>
      <StackScreen title={t('team.title')}>
        <MemberList />
      </StackScreen>
    </RequireRole>
  );
}
