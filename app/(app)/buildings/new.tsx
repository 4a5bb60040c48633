import { useTranslation } from 'react-i18next';

import { NewBuildingForm } from '@/components/properties/NewBuildingForm';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function NewBuildingScreen() {
  const { t } = useTranslation();
  return (
    <RequirePermission screen="properties" action="canCreate" title={t('properties.building.new')}>
      <NewBuildingForm />
    </RequirePermission>
  );
}
