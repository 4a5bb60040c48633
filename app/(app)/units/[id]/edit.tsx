import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnitForm } from '@/components/properties/UnitForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetUnitQuery } from '@/store/api';

export default function EditUnitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetUnitQuery({ id });

  return (
    <RequirePermission screen="properties" action="canEdit" title={t('properties.unit.edit')}>
      <QueryScreen title={t('properties.unit.edit')} query={query}>
        {(unit) => <UnitForm unit={unit} />}
      </QueryScreen>
    </RequirePermission>
  );
}
