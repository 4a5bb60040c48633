import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberDetail } from '@/components/team/MemberDetail';
import { QueryScreen } from '@/components/ui';
import { useGetMembershipQuery } from '@/store/api';

export default function MemberScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMembershipQuery({ id });

  return (
    <QueryScreen title={t('team.memberTitle')} query={query}>
      {(member) => <MemberDetail member={member} query={query} />}
    </QueryScreen>
  );
}
