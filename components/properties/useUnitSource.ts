import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

import { CreateUnitSheet } from './CreateUnitSheet';
import { toUnitOption } from './unitOption';

/** The `source` of a unit picker. */
export function useUnitSource(): RecordSource<'listUnits'> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canCreate } = usePermission('properties');

  return {
    endpointName: 'listUnits',
    icon: 'key-outline',
    toOption: (unit) => ({
      ...toUnitOption(formatter, unit),
      description: formatter.joinDetails(
        t(`properties.unitTypes.${unit.type}`),
        t(`properties.statuses.${unit.status}`),
        unit.tenantName,
      ),
    }),
    creation: canCreate && { label: t('properties.unit.new'), Sheet: CreateUnitSheet },
  };
}
