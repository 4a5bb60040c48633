import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

import type { LocationLabels } from './requestLabels';

interface LocationRowProps {
  location: LocationLabels & { buildingId: string; unitId: string | null };
  /** Directions, such as the floor and the address. */
  details?: string;
}

/** Opens the unit or the building for a member who may view properties. */
export function LocationRow({ location, details }: LocationRowProps) {
  const { buildingId, buildingName, unitId, unitCode } = location;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canView } = usePermission('properties');
  const path = unitId ? `/units/${unitId}` : `/buildings/${buildingId}`;

  return (
    <ListRow
      icon={unitId ? 'key-outline' : 'business-outline'}
      title={buildingName}
      subtitle={formatter.joinDetails(
        unitCode
          ? `${t('requests.target.unit')} ${formatter.formatIdentifier(unitCode)}`
          : t('requests.target.wholeBuilding'),
        details,
      )}
      onPress={canView ? () => router.push(path) : undefined}
    />
  );
}
