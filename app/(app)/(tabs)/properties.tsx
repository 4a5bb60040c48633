import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListMenu } from '@/components/imports/ListMenu';
import { useImportAction } from '@/components/imports/useImportAction';
import { PropertyTree } from '@/components/properties/PropertyTree';
import { UnitFilters } from '@/components/properties/UnitFilters';
import { UnitSearchResults } from '@/components/properties/UnitSearchResults';
import { UNIT_STATUSES } from '@/components/properties/unitStatus';
import { TabScreen } from '@/components/shell/TabScreen';
import { type Action, ActionSheet, type EmptyStateProps } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useGetUnitCountsQuery } from '@/store/api';

/** The `status` parameter holds the filter, so that Home can open the units of one status. */
export default function PropertiesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const status = UNIT_STATUSES.find((value) => value === params.status);
  const { canView, canCreate } = usePermission('properties');
  const { currentData: counts } = useGetUnitCountsQuery();
  const importAction = useImportAction('units');
  const [search, setSearch] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const newBuildingAction: Action = {
    label: t('properties.building.new'),
    icon: 'business-outline',
    onPress: () => router.push('/buildings/new'),
  };
  const newUnitAction: Action = {
    label: t('properties.unit.new'),
    icon: 'key-outline',
    onPress: () => router.push('/units/new'),
  };
  const emptyState: EmptyStateProps = {
    icon: 'business-outline',
    title: t('properties.empty.title'),
    message: t('properties.empty.message'),
    action: canCreate && { ...newBuildingAction, icon: 'add' },
    secondaryAction: importAction,
  };
  const createAction = canCreate && {
    label: t('common.actions.add'),
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <TabScreen
      title={t('properties.title')}
      hasAccess={canView}
      headerActions={
        <ListMenu
          title={t('properties.title')}
          kind="units"
          filter={{ search: search || undefined, status }}
        />
      }
    >
      {(counts?.unitCount !== 0 || !!status || !!search) && (
        <UnitFilters
          counts={counts}
          status={status}
          onStatusChange={(value) => router.setParams({ status: value })}
          onSearch={setSearch}
        />
      )}
      {search ? (
        <UnitSearchResults
          search={search}
          status={status}
          emptyState={emptyState}
          createAction={createAction}
        />
      ) : (
        <PropertyTree status={status} emptyState={emptyState} createAction={createAction} />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t('properties.addTitle')}
          actions={[newBuildingAction, newUnitAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TabScreen>
  );
}
