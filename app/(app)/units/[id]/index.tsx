import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnitDetail } from '@/components/properties/UnitDetail';
import { QueryScreen } from '@/components/ui';
import { useGetUnitQuery } from '@/store/api';

export default function UnitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetUnitQuery({ id });

  return (
    <QueryScreen title={t('properties.unit.title')} query={query}>
      {(unit) => <UnitDetail unit={unit} query={query} />}
    </QueryScreen>
  );
}
