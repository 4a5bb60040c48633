import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnitForm } from '@/components/properties/UnitForm';
import { RequirePermission } from '@/components/shell/RequirePermission';

/** The `buildingId` and `buildingName` parameters prefill the form. */
export default function NewUnitScreen() {
  const { t } = useTranslation();
  const { buildingId, buildingName } = useLocalSearchParams<{
    buildingId?: string;
    buildingName?: string;
  }>();

  return (
    <RequirePermission screen="properties" action="canCreate" title={t('properties.unit.new')}>
      <UnitForm
        building={buildingId && buildingName ? { id: buildingId, label: buildingName } : null}
      />
    </RequirePermission>
  );
}
