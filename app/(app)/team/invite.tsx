import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RequireRole } from '@/components/shell/RequireRole';
import { InvitationForm } from '@/components/team/InvitationForm';
import { TEAM_MANAGER_ROLES } from '@/components/team/roles';
import { QueryScreen } from '@/components/ui';
import { useGetPartyQuery } from '@/store/api';

export default function InvitationScreen() {
  const { t } = useTranslation();
  const { partyId, role, email } = useLocalSearchParams<{
    partyId?: string;
    role?: string;
    email?: string;
  }>();
  const partyQuery = useGetPartyQuery(partyId ? { id: partyId } : skipToken);

  return (
    <RequireRole roles={TEAM_MANAGER_ROLES} title={t('team.invite.title')}>
      {partyId ? (
        <QueryScreen title={t('team.invite.title')} query={partyQuery}>
          {(party) => <InvitationForm role="customer" email={email ?? party.email} party={party} />}
        </QueryScreen>
      ) : (
        <InvitationForm role={role} email={email} />
      )}
    </RequireRole>
  );
}
