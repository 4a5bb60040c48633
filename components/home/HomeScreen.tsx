import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OccupancyCard } from '@/components/properties/OccupancyCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { Card, EmptyState, QueryContent, ScrollContent } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { api, type Dashboard, useGetDashboardQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import { RenewingUnits } from './RenewingUnits';

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { canCreate } = usePermission('properties');
  const query = useGetDashboardQuery();

  function refreshSections() {
    dispatch(api.util.invalidateTags(['Unit']));
    return query.refetch();
  }

  function renderSections({ vacantUnitCount, rentedUnitCount, renewingUnitCount }: Dashboard) {
    if (vacantUnitCount === null || rentedUnitCount === null || renewingUnitCount === null) {
      return (
        <EmptyState
          icon="home-outline"
          title={t('home.welcome.title')}
          message={t('home.welcome.message')}
        />
      );
    }
    return (
      <>
        <OccupancyCard
          counts={{ vacantUnitCount, rentedUnitCount, renewingUnitCount }}
          onSelectStatus={(status) =>
            router.navigate({ pathname: '/properties', params: { status } })
          }
        />
        {vacantUnitCount + rentedUnitCount + renewingUnitCount > 0 ? (
          <RenewingUnits />
        ) : (
          <Card>
            <EmptyState
              icon="business-outline"
              title={t('home.welcome.title')}
              message={t('properties.empty.message')}
              action={
                canCreate && {
                  label: t('properties.building.new'),
                  icon: 'add',
                  onPress: () => router.push('/buildings/new'),
                }
              }
            />
          </Card>
        )}
      </>
    );
  }

  return (
    <TabScreen title={t('home.title')}>
      <ScrollContent onRefresh={refreshSections}>
        <QueryContent query={query}>{renderSections}</QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
