import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BuildingDetail } from '@/components/properties/BuildingDetail';
import { useBuildingFloors } from '@/components/properties/useBuildingFloors';
import { QueryScreen } from '@/components/ui';
import { useGetBuildingQuery } from '@/store/api';

export default function BuildingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetBuildingQuery({ id });
  const floorsQuery = useBuildingFloors(id);

  return (
    <QueryScreen title={t('properties.building.title')} query={query}>
      {(building) => <BuildingDetail building={building} query={query} floorsQuery={floorsQuery} />}
    </QueryScreen>
  );
}
