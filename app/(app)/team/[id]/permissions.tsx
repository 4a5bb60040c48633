import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionsForm } from '@/components/team/PermissionsForm';
import { NoAccessScreen, QueryScreen } from '@/components/ui';
import { useGetMembershipQuery, useGetPermissionMatrixQuery } from '@/store/api';

export default function PermissionsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const memberQuery = useGetMembershipQuery({ id });
  const matrixQuery = useGetPermissionMatrixQuery({ id });
  const title = t('team.permissions.title');

  return (
    <QueryScreen title={title} query={memberQuery}>
      {(member) =>
        member.role === 'member' ? (
          <QueryScreen title={title} query={matrixQuery}>
            {(matrix) => <PermissionsForm member={member} matrix={matrix} />}
          </QueryScreen>
        ) : (
          <NoAccessScreen title={title} />
        )
      }
    </QueryScreen>
  );
}
