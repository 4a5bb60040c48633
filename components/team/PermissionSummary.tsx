import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { KeyValueRow, Notice, QueryContent, RowGroup, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useGetPermissionMatrixQuery } from '@/store/api';

import { listActions } from './permissionMatrix';

export function PermissionSummary({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const query = useGetPermissionMatrixQuery({ id: membershipId });

  return (
    <>
      <SectionHeader
        title={t('team.permissions.title')}
        action={{
          label: t('common.actions.edit'),
          onPress: () => router.push(`/team/${membershipId}/permissions`),
        }}
      />
      <QueryContent query={query} isCompact>
        {({ items }) => {
          const rows = items.filter((row) => row.canView);
          return rows.length === 0 ? (
            <Notice tone="neutral" message={t('team.permissions.none')} />
          ) : (
            <RowGroup>
              {rows.map((row) => (
                <KeyValueRow
                  key={row.screen}
                  label={t(`team.screens.${row.screen}`)}
                  value={joinList(
                    listActions(row)
                      .filter((action) => row[action])
                      .map((action) => t(`team.actions.${action}`)),
                  )}
                />
              ))}
            </RowGroup>
          );
        }}
      </QueryContent>
    </>
  );
}
